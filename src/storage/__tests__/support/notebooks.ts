import { setImmediate } from 'node:timers';
import type { Notebook } from '@/storage';
import type { Page } from '@/types';
import { createNotebook } from '../../notebook/createNotebook';
import { createWriteQueue } from '../../queue/createWriteQueue';
import { openSqlStore } from '../../sql/openSqlStore';
import { connect } from './connect';
import { createMemoryStore } from './createMemoryStore';

export const STORE_KINDS = ['memory', 'sql'] as const;

async function openStore(kind: (typeof STORE_KINDS)[number], file?: string) {
  if (kind === 'memory') {
    const store = createMemoryStore();
    return { store, failWrites: store.failWrites, sqlite: null };
  }
  const db = connect(file);
  const failWrites = (failing: boolean) => db.sqlite.exec(`PRAGMA query_only = ${failing}`);
  return { store: await openSqlStore(db), failWrites, sqlite: db.sqlite, db };
}

/** Resolves once storage has nothing left to do. It needs no timer, so this works under fake ones too. */
export const settled = () => new Promise((resolve) => setImmediate(resolve));

/** `relaunch` gives a second notebook on the same store, which knows only what was written. */
export async function openTestNotebook(kind: (typeof STORE_KINDS)[number] = 'sql', file?: string) {
  const opened = await openStore(kind, file);
  async function relaunch() {
    await settled();
    const notebook = createNotebook(createWriteQueue(opened.store));
    await settled();
    return notebook;
  }
  return { ...opened, notebook: await relaunch(), relaunch };
}

/** Gives each test a fake clock, which also holds back retries, and keeps logged failures out of the output. */
export function withQuietClock(now = Date.UTC(2026, 0, 1)) {
  beforeEach(() => {
    jest.useFakeTimers({ now });
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}

export const byId = (rows) => [...rows].sort((a, b) => (a.id < b.id ? -1 : 1));

export const itemsOn = async (notebook: Notebook, id: string) => byId((await notebook.loadItems(id)).items);

export async function allRows<Row>(readPage: (after: string | null) => Promise<Page<Row>>) {
  const rows: Row[] = [];
  let after = null;
  do {
    const page = await readPage(after);
    rows.push(...page.rows);
    after = page.next;
  } while (after !== null);
  return rows;
}

/** Everything that can be read from a notebook, in a fixed order. */
export async function contentsOf(notebook: Notebook) {
  const summaries = await allRows((after) => notebook.listNotes({ folderId: null, after }));
  const boards = await allRows(notebook.listBoards);
  return {
    folders: await notebook.listFolders(),
    summaries,
    notes: await Promise.all(summaries.map(({ id }) => notebook.getNote(id))),
    boards: await Promise.all(boards.map(async (board) => ({ ...board, items: await itemsOn(notebook, board.id) }))),
  };
}

const idleJob = () => ({ signal: new AbortController().signal, onProgress() {} });

export async function backUp(notebook: Notebook, job = {}, preferences?) {
  const { file, report } = await notebook.writeBackup(
    async (chunks) => {
      let text = '';
      for await (const chunk of chunks) text += chunk;
      return text;
    },
    { ...idleJob(), ...job },
    preferences,
  );
  return { text: file, report };
}

export function restore(notebook: Notebook, contents: string | Uint8Array, { chunkBytes = 1 << 20, ...job } = {}) {
  const bytes = Buffer.from(contents);
  async function* chunks() {
    for (let start = 0; start < bytes.length; start += chunkBytes) yield bytes.subarray(start, start + chunkBytes);
  }
  return notebook.restoreBackup({ size: bytes.length, chunks }, { ...idleJob(), ...job });
}
