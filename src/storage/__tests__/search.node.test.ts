import { openTestNotebook, STORE_KINDS } from './support/notebooks';
import { adding, block, board, idsOf, label, labelled, note, shape } from './support/records';

describe.each(STORE_KINDS)('search in the %s store', (kind) => {
  let notebook;
  beforeAll(async () => {
    ({ notebook } = await openTestNotebook(kind));
    notebook.saveNote(note('trip', { title: 'Trip', body: [block('Book the hotel in Zürich')] }), 'now');
    notebook.saveNote(note('war', { body: [block('“It’s over”, 1914–1918')] }), 'now');
    notebook.createBoard(board('plan', { title: 'Term plan' }));
    const texts = [label('mon', 'deadline Monday'), { ...label('fri', 'deadline Friday'), z: 1 }];
    const labels = [shape('box', 'diamond', labelled('Approved?')), shape('arrow', 'arrow', labelled('yes'))];
    notebook.saveItems('plan', adding(texts, labels));
    await notebook.flush();
  });

  test.each([
    ['hotel zurich', ['trip']],
    ['trip\u00a0 hotel', ['trip']],
    ['"zurich book"', ['trip']],
    ['hotel paris', []],
    ["1914-1918 it's", ['war']],
    ['deadline', ['plan: mon,fri']],
    ['friday deadline', ['plan: fri']],
    ['friday monday', ['plan: mon,fri']],
    ['friday term', ['plan: fri']],
    ['plan term', ['plan: ']],
    ['approved', ['plan: box']],
    ['YES', ['plan: arrow']],
    ['deadline sunday', []],
  ])('%j finds %j', async (query, expected) => {
    const { notes, boards } = await notebook.search(query, 10);
    const onBoards = boards.map(({ id, texts }) => `${id}: ${texts.map(({ itemId }) => itemId)}`);
    expect([...idsOf(notes), ...onBoards]).toEqual(expected);
  });

  test('a hit says where its match is, and texts past the limit are reported', async () => {
    expect((await notebook.search('zurich', 1)).notes).toMatchObject([{ matchAt: 18 }]);
    expect(await notebook.search('deadline', 1)).toMatchObject({
      boards: [{ texts: [{ excerpt: 'deadline Monday' }] }],
      truncated: true,
    });
  });

  test.each([
    ['one huge word', 'я'.repeat(60_000)],
    ['thousands of words', Array.from({ length: 5000 }, (_, index) => `w${index}`).join(' ')],
  ])('a query of %s finds nothing and does not fail', async (_, query) => {
    expect(await notebook.search(query, 10)).toEqual({ notes: [], boards: [], truncated: false });
  });
});
