import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { BackupFileError } from '../errors';
import { anyBoard, anyFolder, anyItems, anyNote, idFrom } from './support/arbitraries';
import { fixture } from './support/files';
import { backUp, contentsOf, itemsOn, openTestNotebook, restore, STORE_KINDS } from './support/notebooks';
import { adding, block, board, folder, note, removing, stroke, strokes } from './support/records';

const SAMPLE = readFileSync(fixture('version1.jsonl'), 'utf8');
const NEWEST_SAMPLE = readFileSync(fixture('version2.jsonl'), 'utf8');
const LINES = SAMPLE.trimEnd().split('\n');
const NOTHING = { folders: [], summaries: [], notes: [], boards: [] };
const NONE_ADDED = { added: { folders: 0, notes: 0, boards: 0 }, copies: 0 };

async function restored(contents, options?) {
  const { notebook } = await openTestNotebook();
  await restore(notebook, contents, options);
  return notebook;
}

const anyContents = fc.record({
  folders: fc.array(anyFolder),
  notes: fc.array(fc.tuple(anyNote, fc.option(idFrom('f')))),
  boards: fc.array(fc.tuple(anyBoard, anyItems)),
});

async function holding({ folders = [], notes = [], boards = [] }, kind?) {
  const { notebook } = await openTestNotebook(kind);
  folders.forEach(notebook.saveFolder);
  for (const [draft, folderId] of notes) notebook.saveNote({ ...draft, folderId }, 'now');
  for (const [fields, items] of boards) {
    notebook.createBoard(fields);
    notebook.saveItems(fields.id, adding(items));
  }
  await notebook.flush();
  return notebook;
}

describe('round trip', () => {
  test.each(STORE_KINDS)('a backup of the %s store restores to the same data, however it is chunked', (kind) =>
    fc.assert(
      fc.asyncProperty(anyContents, fc.integer({ min: 1, max: 500 }), async (contents, chunkBytes) => {
        const source = await holding(contents, kind);
        const target = await restored((await backUp(source)).text, { chunkBytes });
        expect(await contentsOf(target)).toEqual(await contentsOf(source));
      }),
      { numRuns: 50 },
    ),
  );

  test('restoring over other data changes none of it, and restoring again adds nothing', () =>
    fc.assert(
      fc.asyncProperty(anyContents, anyContents, async (ours, theirs) => {
        const [notebook, other] = [await holding(ours), await holding(theirs)];
        const before = await contentsOf(notebook);
        // The other device already holds copies, whose ids the new copies will want.
        await restore(other, (await backUp(notebook)).text);
        const { text } = await backUp(other);
        await restore(notebook, text);
        const after = await contentsOf(notebook);
        expect(after.notes).toEqual(expect.arrayContaining(before.notes));
        expect(after.boards).toEqual(expect.arrayContaining(before.boards));
        const arrived = await contentsOf(other);
        for (const { body } of arrived.notes) expect(after.notes.map((kept) => kept.body)).toContainEqual(body);
        for (const { items } of arrived.boards) expect(after.boards.map((kept) => kept.items)).toContainEqual(items);
        expect(await restore(notebook, text)).toMatchObject(NONE_ADDED);
        expect(await contentsOf(notebook)).toEqual(after);
      }),
      { numRuns: 40 },
    ));

  test('a board of 12,000 items makes the round trip, with progress', async () => {
    const source = await holding({ boards: [[board('b'), strokes(12_000)]] });
    const fractions = [];
    const { text } = await backUp(source);
    const target = await restored(text, { chunkBytes: 1 << 18, onProgress: (fraction) => fractions.push(fraction) });
    const [before, after] = [await contentsOf(source), await contentsOf(target)];
    expect(after.boards[0].items.length).toBe(12_000);
    expect(JSON.stringify(after) === JSON.stringify(before)).toBe(true);
    expect(fractions.length).toBeGreaterThan(5);
    expect([fractions, fractions.at(-1)]).toEqual([[...fractions].sort((a, b) => a - b), 1]);
  });

  test('the file holds the documented fields and no derived ones', async () => {
    const { notebook } = await openTestNotebook();
    const { preferences } = await restore(notebook, NEWEST_SAMPLE);
    const { text } = await backUp(notebook, {}, { ...preferences, remembered: { lastBackupAt: 5 } });
    const recordsOf = (file) => file.match(/.+/g).map((line) => JSON.parse(line));
    expect(recordsOf(text)).toEqual(recordsOf(NEWEST_SAMPLE));
  });
});

describe('the app never refuses its own backup', () => {
  const roundTrip = async (notebook) => contentsOf(await restored((await backUp(notebook)).text));

  test('ink drawn from the farthest view comes back where it was', async () => {
    const notebook = await restored(SAMPLE.replace('"viewX":-20.5', `"viewX":${1e12 - 100}`));
    notebook.saveItems('b1', adding(stroke('far', [1e12 - 50, 0, 1e12 + 250, 9])));
    expect(await roundTrip(notebook)).toEqual(await contentsOf(notebook));
  });

  test('a view, a title or ink that is past its limit is brought within it', async () => {
    const fields = board('b', { title: 'x'.repeat(300), viewX: 5e12, zoom: 8.000001 });
    const notebook = await holding({ boards: [[fields, [stroke('far', [2e12 - 50, 0, 2e12 + 250, 9])]]] });
    expect((await roundTrip(notebook)).boards).toMatchObject([
      { title: 'x'.repeat(200), viewX: 1e12, zoom: 8, items: [{ maxX: expect.closeTo(2e12, 0) }] },
    ]);
  });

  test('a record that no restore would take is counted and left out', async () => {
    const items = [stroke('good'), stroke('bad', [0, 0], { width: 400 })];
    const notebook = await holding({ notes: [[note('n', { updatedAt: -1 }), null]], boards: [[board('b'), items]] });
    expect((await backUp(notebook)).report).toEqual({ written: { folders: 0, notes: 0, boards: 1 }, damaged: 2 });
    expect((await roundTrip(notebook)).boards).toMatchObject([{ items: [{ id: 'good' }] }]);
  });
});

describe('restoring only adds', () => {
  test('a note or a board that differs arrives once, as a copy', async () => {
    const notebook = await restored(SAMPLE);
    notebook.saveNote({ ...(await notebook.getNote('n1')), body: [block('Rewritten')] }, 'typing');
    notebook.saveItems('b1', adding(stroke('extra')));
    expect(await restore(notebook, SAMPLE)).toEqual({
      added: { folders: 0, notes: 1, boards: 1 },
      copies: 2,
      skipped: 2,
    });
    expect(await restore(notebook, SAMPLE)).toMatchObject(NONE_ADDED);
    const { notes, boards } = await contentsOf(notebook);
    expect(notes.map(({ title, folderId }) => [title, folderId])).toEqual([
      ['Lab (copy)', 'f1'],
      ['Lab', 'f1'],
      ['', null],
    ]);
    expect(boards.map(({ title, items }) => [title, items.length])).toEqual([
      ['Plan', 8],
      ['Plan (copy)', 7],
    ]);
  });

  test('looking round a board or pinning a note does not make it differ', async () => {
    const notebook = await restored(SAMPLE);
    notebook.updateBoard('b1', { viewX: 900, zoom: 0.5, thumbnailPath: 'b1.png' });
    notebook.saveNote({ ...(await notebook.getNote('n2')), pinned: true, pinnedAt: 5 }, 'now');
    expect(await restore(notebook, SAMPLE)).toMatchObject(NONE_ADDED);
  });

  test('a folder whose name is taken, in any case, joins the one that has it', async () => {
    const notebook = await holding({
      folders: [folder('mine', { name: 'ÄRZTE' })],
      notes: [[note('own'), 'mine']],
    });
    await restore(notebook, SAMPLE);
    expect(await notebook.listFolders()).toMatchObject([{ id: 'mine', name: 'ÄRZTE', noteCount: 2 }]);
  });

  test.each([
    ['that the backup made', []],
    ['that the backup’s folder joined', [folder('mine', { name: 'Ärzte' })]],
  ])('after renaming a folder %s, restoring again makes no second one', async (_, folders) => {
    const notebook = await holding({ folders });
    await restore(notebook, SAMPLE);
    notebook.saveFolder({ ...(await notebook.listFolders())[0], name: 'Doctors' });
    expect(await restore(notebook, SAMPLE)).toMatchObject(NONE_ADDED);
    expect(await notebook.listFolders()).toMatchObject([{ name: 'Doctors', noteCount: 1 }]);
  });

  test('a note that has gone since returns to its folder under the folder’s new name', async () => {
    const notebook = await restored(SAMPLE);
    notebook.saveFolder({ ...(await notebook.listFolders())[0], name: 'Doctors' });
    await notebook.deleteNote('n1');
    await notebook.emptyDeleted();
    await restore(notebook, SAMPLE);
    expect(await notebook.listFolders()).toMatchObject([{ name: 'Doctors', noteCount: 1 }]);
  });

  test('the copy of a changed untitled note can be told from it', async () => {
    const notebook = await restored(SAMPLE);
    notebook.saveNote({ ...(await notebook.getNote('n2')), body: [block('Всеобщая'), block('')] }, 'now');
    for (let round = 0; round < 2; round++) await restore(notebook, SAMPLE);
    expect((await contentsOf(notebook)).notes.map(({ title }) => title)).toEqual(['Lab', 'Всеобщая (copy)', '']);
  });

  test.each([
    ['is missing here', removing('s2400')],
    ['has another colour here', adding({ ...strokes(2401).at(-1), color: '#FF0000FF' })],
  ])('a board arrives whole as a copy when one of its last items %s', async (_, writes) => {
    const notebook = await holding({ boards: [[board('b'), strokes(2500)]] });
    const [{ text }, items] = [await backUp(notebook), await itemsOn(notebook, 'b')];
    notebook.saveItems('b', writes);
    await restore(notebook, text);
    expect(JSON.stringify(await itemsOn(notebook, 'b.copy1'))).toBe(JSON.stringify(items));
  });

  test('a repeated restore writes nothing, and Cancel stops it within a batch of items', async () => {
    const { text } = await backUp(await holding({ boards: [[board('b'), strokes(3500)]] }));
    const { notebook, store, sqlite } = await openTestNotebook();
    await restore(notebook, text);
    const changes = () => sqlite.prepare('SELECT total_changes() AS rows').get().rows;
    const before = changes();
    await restore(notebook, text);
    expect(changes()).toBe(before);

    const controller = new AbortController();
    const { getItems } = store;
    const reads = jest.spyOn(store, 'getItems').mockImplementation((...args) => {
      controller.abort();
      return getItems(...args);
    });
    await expect(restore(notebook, text, { signal: controller.signal })).rejects.toThrow('aborted');
    expect(reads).toHaveBeenCalledTimes(1);
  });

  test('cancelling stops a backup, and leaves nothing of a restore', async () => {
    const cancelling = () => {
      const controller = new AbortController();
      return { signal: controller.signal, onProgress: (fraction) => fraction > 0.5 && controller.abort() };
    };
    const source = await holding({ boards: [[board('b'), strokes(5000)]] });
    await expect(backUp(source, cancelling())).rejects.toThrow('aborted');
    const { notebook } = await openTestNotebook();
    await expect(restore(notebook, SAMPLE, { chunkBytes: 100, ...cancelling() })).rejects.toThrow('aborted');
    expect(await contentsOf(notebook)).toEqual(NOTHING);
  });
});

describe('reading a file', () => {
  test.each([
    ['a byte-order mark', `\ufeff${SAMPLE}`],
    ['CRLF', SAMPLE.replaceAll('\n', '\r\n')],
    ['blank lines', `\n${SAMPLE.replaceAll('\n', '\n \t\n\n')}`],
    ['no last line break', SAMPLE.trimEnd()],
    ['unknown fields', SAMPLE.replaceAll('{"', '{"extra":[1],"')],
    ['a remark beside each record', SAMPLE.replace(/^\{(?="board|"item)/gm, '{"note":"checked",')],
  ])('%s makes no difference', async (_, contents) => {
    expect(await contentsOf(await restored(contents))).toEqual(await contentsOf(await restored(SAMPLE)));
  });

  test.each([
    ['a missing item', 'nowhere'],
    ['itself', 'yes'],
    ['handwriting', 'logged'],
  ])('an arrow’s end that names %s comes loose, and stays where it is', async (_, id) => {
    const notebook = await restored(NEWEST_SAMPLE.replace('"to":{"id":"choice"', `"to":{"id":"${id}"`));
    expect((await itemsOn(notebook, 'b1')).at(-1)).toMatchObject({ from: { id: 'start' }, to: null, y: 60, h: 120 });
  });

  const changed = (from, to) => SAMPLE.replace(from, to);
  const withMany = (list, entry) => changed(`"${list}":[`, `"${list}":[${`${entry},`.repeat(1_000_000)}`);
  test.each([
    ['Line 1: the file is empty', ''],
    ['Line 1: this is not a backup', '{"type":"excalidraw"}'],
    ['Line 1: this is not a backup made by this app. Backups are UTF-8', Buffer.from(`\ufeff${SAMPLE}`, 'utf16le')],
    ['Line 1: a newer version', changed('"version":1', '"version":3')],
    ['Line 12: the file is cut off', LINES.slice(0, -1).join('\n')],
    ['Line 12: the file is cut off', SAMPLE.slice(0, -40)],
    ['Line 12: the file should hold 11 records but holds 10', changed(`${LINES[7]}\n`, '')],
    ['Line 14: there is more after the end', SAMPLE + SAMPLE],
    ['Line 5: this line is damaged: it is not JSON', changed('"zoom":2', '"zoom":')],
    ['Line 2: this line is damaged: it is not UTF-8', Buffer.from(SAMPLE, 'latin1')],
    ['Line 5: this is not a folder, a note, a board or an item', changed('{"board"', '{"page"')],
    ["Line 2: the folder's name must be 1 to 60 characters", changed('Ärzte', ' ')],
    ["Line 3: the note's title must be 0 to 200 characters", changed('Lab', 'x'.repeat(201))],
    ["Line 3: the note's body.0.spans.0.bold must be true or false", changed('"bold":true', '"bold":1')],
    ["Line 3: the note's folder does not come before it", changed('"folderId":"f1"', '"folderId":"f9"')],
    ['Line 4: an earlier note has the same id', changed('"n2"', '"n1"')],
    ["Line 4: the note's id must be 1 to 128 letters", changed('"n2"', '"../n2"')],
    ["Line 5: the board's zoom must be from 0.1 to 8", changed('"zoom":2', '"zoom":8.5')],
    ["Line 5: the board's zoom is missing", changed('"zoom":2,', '')],
    ["Line 5: the board's background must be theme or white", changed('"white"', '"grid"')],
    ["Line 6: the item's board does not come before it", changed('"boardId":"b1"', '"boardId":"b9"')],
    ["Line 6: the item's width must be from 1 to 40", changed('"width":2', '"width":41')],
    ["Line 6: the item's color must be a colour", changed('#26201AFF', 'black')],
    ["Line 6: the item's points must hold 1 to 5000 pairs", changed('[0,0,', '[0,')],
    ["Line 6: the item's points must be a list of numbers", changed('[0,0,', '[1e999,0,')],
    ["Line 6: the item's pressures must hold one value for each point", changed('[0.2,', '[')],
    ['Line 7: an earlier item has the same id', changed('"i1"', '"i0"')],
    ["Line 8: the item's kind must be stroke, rect", changed('"rect"', '"star"')],
    ["Line 12: the item's fontSize must be from 8 to 96", changed('"fontSize":20', '"fontSize":7')],
    ['Line 3: this line is damaged: it is mostly empty values', withMany('body', '{}')],
    ["Line 3: the note's body.0 must be an object", withMany('body', '0')],
    ["Line 3: the note's body.0.spans.0 must be an object", withMany('spans', '0')],
    ["Line 5: the board's pattern must be dots or", NEWEST_SAMPLE.replace('squared', 'tartan')],
    ["Line 5: the board's places.0.name must be 1 to 60", NEWEST_SAMPLE.replace('Start', 'x'.repeat(61))],
    ["Line 5: the board's places.0.area must have a width", NEWEST_SAMPLE.replace('"maxX":390', '"maxX":0')],
    ["Line 5: the board's places must each have their own id", NEWEST_SAMPLE.replace('"p2"', '"p1"')],
    ["Line 6: the item's from.across must be from 0 to 1", NEWEST_SAMPLE.replace('"across":0.5', '"across":2')],
    ['Line 2: a record is over 32 MB', `${LINES[0]}\n${'x'.repeat(33 * 2 ** 20)}`],
  ])('“%s” refuses the whole file', async (message, contents) => {
    const { notebook } = await openTestNotebook();
    await expect(restore(notebook, contents)).rejects.toThrow(message);
    expect(await contentsOf(notebook)).toEqual(NOTHING);
  });

  test('a long note that is full of brackets and quotes is no damage', async () => {
    const body = [block('{["\\'.repeat(300_000)), ...Array(40).fill({ ...block(''), spans: [] })];
    const source = await holding({ notes: [[note('n', { body }), null]] });
    expect((await (await restored((await backUp(source)).text)).getNote('n')).body).toEqual(body);
  });

  test('a file past the size limit is refused unread', async () => {
    const { notebook } = await openTestNotebook();
    const chunks = jest.fn();
    await expect(notebook.restoreBackup({ size: 2 ** 31 + 1, chunks }, null)).rejects.toThrow('2 GB at most');
    expect(chunks).not.toHaveBeenCalled();
  });

  test('a file that stops being readable adds nothing', async () => {
    const { notebook } = await openTestNotebook();
    async function* chunks() {
      yield Buffer.from(SAMPLE.slice(0, 1500));
      throw new Error('EIO');
    }
    const job = { signal: new AbortController().signal, onProgress() {} };
    await expect(notebook.restoreBackup({ size: 3000, chunks }, job)).rejects.toThrow('could not be read');
    expect(await contentsOf(notebook)).toEqual(NOTHING);
  });

  test('a file cut at any byte is noticed', async () => {
    const { notebook } = await openTestNotebook('memory');
    const bytes = Buffer.from(SAMPLE.trimEnd());
    for (let length = 1; length < bytes.length; length++) {
      await expect(restore(notebook, bytes.subarray(0, length))).rejects.toThrow('cut off');
    }
  }, 60_000);

  test('fuzzed files are restored into data that backs up again, or refused with a line and nothing added', () => {
    const bytes = Buffer.from(NEWEST_SAMPLE);
    const spliced = fc
      .tuple(fc.nat(bytes.length), fc.nat(6), fc.uint8Array({ maxLength: 6 }))
      .map(([at, cut, noise]) => Buffer.concat([bytes.subarray(0, at), noise, bytes.subarray(at + cut)]));
    const values = [...NEWEST_SAMPLE.matchAll(/(?<=[:[,])(?:-?[\d.]+|"[^"]*"(?!:)|true|false|null)/g)];
    const retyped = fc
      .tuple(fc.constantFrom(...values), fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom(1e12, -1e12, 0)))
      .map(
        ([{ index, 0: old }, value]) =>
          NEWEST_SAMPLE.slice(0, index) + JSON.stringify(value) + NEWEST_SAMPLE.slice(index + old.length),
      );
    return fc.assert(
      fc.asyncProperty(fc.oneof(spliced, retyped, fc.uint8Array()), async (contents) => {
        const { notebook } = await openTestNotebook('memory');
        const error = await restore(notebook, contents, { chunkBytes: 700 }).then(
          () => null,
          (caught) => caught,
        );
        if (error) {
          expect(error).toBeInstanceOf(BackupFileError);
          expect(error.message).not.toContain('undefined');
          expect(await contentsOf(notebook)).toEqual(NOTHING);
        } else {
          const { text, report } = await backUp(notebook);
          expect(report.damaged).toBe(0);
          expect(await restore(notebook, text)).toMatchObject(NONE_ADDED);
        }
      }),
      { numRuns: 600 },
    );
  }, 60_000);
});
