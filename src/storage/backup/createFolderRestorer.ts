import { folderNameKey } from '@/model/notes';
import type { Folder } from '@/types';
import { copyId } from './copies';
import type { Restoring } from './Restoring';

export type FolderRestorer = Awaited<ReturnType<typeof createFolderRestorer>>;

/** A folder is made only for a note that is added to it, so one whose notes are all here does not come back empty. */
export async function createFolderRestorer({ store, deletions, report, revived }: Restoring) {
  const isDeleted = (id: string) => deletions.has({ kind: 'folder', id });
  const here = new Map<string, Folder>((await store.listFolders([])).map((folder) => [folder.id, folder]));
  const live = [...here.values()].filter(({ id }) => !isDeleted(id));
  const idByName = new Map(live.map(({ id, name }) => [folderNameKey(name), id]));
  const inFile = new Map<string | null, Folder>();
  const emptyIds = new Set<string | null>();

  /** The folder itself, whatever it is now called, or else one with its name. */
  function counterpartOf(folder: Folder): string | undefined {
    const ownId = here.get(folder.id)?.createdAt === folder.createdAt ? folder.id : undefined;
    return ownId && !isDeleted(ownId) ? ownId : (idByName.get(folderNameKey(folder.name)) ?? ownId);
  }

  async function add(folder: Folder): Promise<string> {
    let { id } = folder;
    for (let attempt = 1; here.has(id); attempt++) id = copyId(folder.id, attempt);
    await store.saveFolder({ ...folder, id });
    here.set(id, folder);
    idByName.set(folderNameKey(folder.name), id);
    report.added.folders += 1;
    report.skipped -= 1;
    return id;
  }

  async function localIdOf(id: string | null): Promise<string | null> {
    const folder = inFile.get(id);
    return folder ? (counterpartOf(folder) ?? add(folder)) : null;
  }

  return {
    localIdOf,
    markFilled: (id: string | null) => emptyIds.delete(id),

    addFolder(folder: Folder): void {
      inFile.set(folder.id, folder);
      emptyIds.add(folder.id);
      report.skipped += 1;
    },

    async addEmptyOnes(): Promise<void> {
      for (const emptyId of emptyIds) {
        const id = await localIdOf(emptyId);
        if (id !== null && isDeleted(id)) revived.push({ kind: 'folder', id });
      }
    },
  };
}
