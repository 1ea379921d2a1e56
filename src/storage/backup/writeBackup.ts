import { toItemRecord } from '@/model';
import type { Board, Page } from '@/types';
import { nextTask } from '@/utils/tasks';
import type { BackupJob, BackupReport } from '@/types/notebook';
import type { EditedView } from '../queue/createEditedView';
import { HEADER, type RecordKind, type RecordOf } from './format';

const CHUNK_CHARACTERS = 256 * 1024;
/** The boards' part of the progress bar. */
const BOARD_SHARE = 0.9;

type Line = { [Kind in Exclude<RecordKind, 'item'>]?: RecordOf<Kind> } & { item?: object };

async function* pagesOf<Row>(readPage: (after: string | null) => Promise<Page<Row>>) {
  let after: string | null = null;
  do {
    const page: Page<Row> = await readPage(after);
    yield page.rows;
    after = page.next;
  } while (after !== null);
}

async function* folderAndNoteLines(view: EditedView, report: BackupReport): AsyncGenerator<Iterable<Line>> {
  const folders = await view.listFolders();
  const folderIds = new Set<string | null>(folders.map(({ id }) => id));
  report.written.folders = folders.length;
  yield folders.map(({ noteCount, ...folder }) => ({ folder }));

  for await (const rows of pagesOf((after) => view.listNotes({ folderId: null, after }))) {
    const notes = await view.getNotes(rows.map(({ id }) => id));
    const readable = rows.flatMap(({ id }) => notes.get(id) ?? []);
    report.written.notes += readable.length;
    report.damaged += rows.length - readable.length;
    yield readable.map(({ plainText, checkTotal, checkDone, ...note }) => ({
      note: { ...note, folderId: folderIds.has(note.folderId) ? note.folderId : null },
    }));
  }
}

async function* allLines(view: EditedView, report: BackupReport, onBoardsDone: (fraction: number) => void) {
  yield* folderAndNoteLines(view, report);

  const boards: Board[] = [];
  for await (const rows of pagesOf(view.listBoards)) boards.push(...rows);
  report.written.boards = boards.length;

  for (const [boardIndex, { thumbnailPath, ...board }] of boards.entries()) {
    const { items, unreadable } = await view.loadItems(board.id);
    report.damaged += unreadable;
    // One item is unpacked at a time.
    yield (function* (): Iterable<Line> {
      yield { board };
      for (const [index, item] of [...items].sort((a, b) => a.z - b.z).entries()) {
        onBoardsDone((boardIndex + index / items.length) / boards.length);
        yield { item: toItemRecord(board.id, item) };
      }
    })();
  }
}

export async function writeBackup<File>(
  view: EditedView,
  stage: (chunks: AsyncIterable<string>) => Promise<File>,
  job: BackupJob,
): Promise<{ file: File; report: BackupReport }> {
  const report: BackupReport = { written: { folders: 0, notes: 0, boards: 0 }, damaged: 0 };

  async function* chunks() {
    let chunk = `${JSON.stringify(HEADER)}\n`;
    let count = 0;
    let boardsDone = 0;
    for await (const lines of allLines(view, report, (fraction) => (boardsDone = fraction))) {
      job.signal.throwIfAborted();
      for (const line of lines) {
        chunk += `${JSON.stringify(line)}\n`;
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
