import type { BackupJob, BackupReport, Board, CarriedPreferences, Page } from '@/types';
import { nextTask } from '@/utils/tasks';
import type { EditedView } from '../queue/createWriteQueue';
import { HEADER, RECORD_SCHEMAS } from './format';
import { boardLine, folderLine, itemLine, noteLine, toLine } from './toLines';

const CHUNK_CHARACTERS = 256 * 1024;
/** The boards' part of the progress bar. */
const BOARD_SHARE = 0.9;

/** Null stands for a record that is damaged and left out. */
type Lines = Iterable<string | null>;

async function* pagesOf<Row>(readPage: (after: string | null) => Promise<Page<Row>>) {
  let after: string | null = null;
  do {
    const page: Page<Row> = await readPage(after);
    yield page.rows;
    after = page.next;
  } while (after !== null);
}

async function* folderAndNoteLines(view: EditedView, { written }: BackupReport): AsyncGenerator<Lines> {
  const folders = new Map<string | null, string | null>();
  for (const folder of await view.listFolders()) folders.set(folder.id, folderLine(folder));
  written.folders = [...folders.values()].filter(Boolean).length;
  yield folders.values();

  for await (const rows of pagesOf((after) => view.listNotes({ folderId: null, after }))) {
    const notes = await view.getNotes(rows.map(({ id }) => id));
    const lines = rows.map(({ id, folderId }) => {
      const note = notes.get(id);
      return note ? noteLine({ ...note, folderId: folders.get(folderId) ? folderId : null }) : null;
    });
    written.notes += lines.filter(Boolean).length;
    yield lines;
  }
}

async function* boardLines(view: EditedView, report: BackupReport, onDone: (fraction: number) => void) {
  const boards: Board[] = [];
  for await (const rows of pagesOf(view.listBoards)) boards.push(...rows);

  for (const [boardIndex, board] of boards.entries()) {
    const line = boardLine(board);
    yield [line];
    if (line === null) continue;
    const { items, unreadable } = await view.loadItems(board.id);
    report.written.boards += 1;
    report.damaged += unreadable;
    // One item is unpacked at a time.
    yield (function* (): Lines {
      for (const [index, item] of [...items].sort((a, b) => a.z - b.z).entries()) {
        onDone((boardIndex + index / items.length) / boards.length);
        yield itemLine(board.id, item);
      }
    })();
  }
}

export async function writeBackup<File>(
  view: EditedView,
  preferences: CarriedPreferences | undefined,
  stage: (chunks: AsyncIterable<string>) => Promise<File>,
  job: BackupJob,
): Promise<{ file: File; report: BackupReport }> {
  const report: BackupReport = { written: { folders: 0, notes: 0, boards: 0 }, damaged: 0 };
  let boardsDone = 0;

  async function* allLines(): AsyncGenerator<Lines> {
    if (preferences) yield [toLine('preferences', RECORD_SCHEMAS.preferences.parse(preferences))];
    yield* folderAndNoteLines(view, report);
    yield* boardLines(view, report, (fraction) => (boardsDone = fraction));
  }

  async function* chunks() {
    let chunk = `${JSON.stringify(HEADER)}\n`;
    let count = 0;
    for await (const lines of allLines()) {
      job.signal.throwIfAborted();
      for (const line of lines) {
        if (line === null) {
          report.damaged += 1;
          continue;
        }
        chunk += `${line}\n`;
        count += 1;
        if (chunk.length < CHUNK_CHARACTERS) continue;
        yield chunk;
        chunk = '';
        job.onProgress(1 - BOARD_SHARE * (1 - boardsDone));
        // Lets the screen draw and Cancel be pressed.
        await new Promise<void>(nextTask);
        job.signal.throwIfAborted();
      }
    }
    yield `${chunk}${JSON.stringify({ end: count })}\n`;
  }

  return { file: await stage(chunks()), report };
}
