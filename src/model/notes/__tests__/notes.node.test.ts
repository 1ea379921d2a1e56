import { block, folder, note } from '@/storage/__tests__/support/records';
import { completeNote, folderNameProblem, isEmptyNote, shownTitle } from '..';

test('folder names are unique ignoring case and surrounding space, in any script', () => {
  const folders = [folder('a', { name: 'Ärzte' }), folder('b', { name: 'Οδός' })];
  for (const name of [' ärzte ', 'A\u0308RZTE', 'ΟΔΌΣ'])
    expect(folderNameProblem(name, folders)).toMatch('already exists');
  expect(folderNameProblem('Arzte', folders)).toBeNull();
  expect(folderNameProblem('ÄRZTE', folders, 'a')).toBeNull();
});

test('a folder name has 1 to 60 characters once trimmed', () => {
  const problems = ['  ', ` ${'x'.repeat(60)} `, 'x'.repeat(61)].map((name) => folderNameProblem(name, []));
  expect(problems).toEqual(['Enter a name', null, 'Use 60 characters or fewer']);
});

test('a folder cannot take the name of a built-in list', () => {
  for (const name of ['All', ' all ', 'UNFILED']) expect(folderNameProblem(name, [])).toMatch('built-in');
  expect(folderNameProblem('Allotment', [])).toBeNull();
});

test('items with no text do not count towards progress', () => {
  const item = (text, checked) => block(text, { type: 'check', checked });
  const body = [item('milk', true), item(' ', true), item('eggs', true), item('', false)];
  expect(completeNote({ ...note('a'), body })).toMatchObject({ checkDone: 2, checkTotal: 2 });
});

test('an untitled note shows its first 40 characters, or "Untitled"', () => {
  expect(shownTitle('Lab', 'text')).toBe('Lab');
  expect(shownTitle(' ', `\n\none\n${'x'.repeat(60)}`)).toBe(`one ${'x'.repeat(36)}`);
  expect(shownTitle('', `${'x'.repeat(39)}😀`)).toBe('x'.repeat(39));
  expect(shownTitle('', '\n')).toBe('Untitled');
});

test('white space and bare checkboxes leave a note empty', () => {
  expect(isEmptyNote({ title: ' ', body: [block('\t'), block('', { type: 'check' })] })).toBe(true);
  expect(isEmptyNote({ title: '', body: [block(''), block('.')] })).toBe(false);
  expect(isEmptyNote({ title: '.', body: [] })).toBe(false);
});
