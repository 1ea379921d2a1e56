import { act, renderHook, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { PNG } from 'pngjs';
import { exportableBoard, exportableNote } from '@/export';
import { mark } from '@/export/__tests__/items';
import { codedError, fileSystem, printer, sharing } from '@/platform/output/__tests__/nativeModules';
import { loadTestFonts } from '@/render/text/__tests__/loadTestFonts';
import { useExportRun } from '../useExportRun';

const mockToast = jest.fn();
jest.mock('@/providers/ToastProvider', () => ({ useToast: () => mockToast }));

const ground = { paper: 'white', isTransparent: false, pattern: 'plain' };
const order = (subject, format) => ({ subject, shape: { format, scale: 2, layout: 'pages' }, ground });
const board = exportableBoard('Plan?', [mark(0, 0)]);
const png = order(board, 'png');
const notePdf = async () => order(await exportableNote('Lab', { title: 'Lab', body: [] }), 'pdf');

async function openSheet() {
  const onDone = jest.fn();
  const hook = await renderHook((request) => useExportRun(request, onDone), { initialProps: {} });
  const settled = () => waitFor(() => expect(hook.result.current.progress).toBeNull(), { timeout: 30_000 });
  const start = (order, destination) => act(() => hook.result.current.start(order, destination));
  return { ...hook, onDone, settled, start };
}

beforeAll(() => loadTestFonts());
beforeEach(() => {
  fileSystem.__resetMockFileSystem();
  sharing.shareAsync.mockReset().mockResolvedValue(undefined);
  fileSystem.pickDirectoryAsync.mockReset().mockResolvedValue({ uri: Paths.document.uri });
  mockToast.mockReset();
});

test('the share sheet opens once with the cropped PNG, however often Share is tapped', async () => {
  const { result, settled, onDone } = await openSheet();
  await act(() => [1, 2].forEach(() => result.current.start(png, 'share')));
  await settled();
  expect(sharing.shareAsync).toHaveBeenCalledTimes(1);
  const file = new File(sharing.shareAsync.mock.lastCall[0]);
  expect(file.name).toBe('Plan.png');
  expect(PNG.sync.read(Buffer.from(await file.bytes()))).toMatchObject({ width: 257, height: 217 });
  expect(onDone).toHaveBeenCalledTimes(1);
  // The share sheet does not tell whether anything was shared.
  expect(mockToast).not.toHaveBeenCalled();
});

test.each([
  ['pdf', 'application/pdf', /^%PDF[^]*%%EOF\n$/],
  ['svg', 'image/svg+xml', /^<\?xml[^]*<\/svg>\n$/],
])("a board's %s is shared as a file, with no web view", async (format, mimeType, contents) => {
  printer.printToFileAsync.mockClear();
  const { start, settled } = await openSheet();
  await start(order(board, format), 'share');
  await settled();
  const [uri, options] = sharing.shareAsync.mock.lastCall;
  expect([new File(uri).name, options.mimeType]).toEqual([`Plan.${format}`, mimeType]);
  expect(Buffer.from(await new File(uri).bytes()).toString('latin1')).toMatch(contents);
  expect(printer.printToFileAsync).not.toHaveBeenCalled();
});

test.each([
  ['Cancel', (sheet) => act(() => sheet.result.current.reset())],
  ['closing the sheet', (sheet) => sheet.rerender(null)],
])('%s during a print shares nothing', async (_, interrupt) => {
  let finishPrint;
  printer.printToFileAsync.mockImplementation(() => new Promise((resolve) => (finishPrint = resolve)));
  const printed = new File(Paths.cache, 'printed.pdf');
  await printed.write('pdf');
  const sheet = await openSheet();
  await sheet.start(await notePdf(), 'share');
  await waitFor(() => expect(finishPrint).toBeDefined(), { timeout: 30_000 });
  await interrupt(sheet);
  finishPrint({ uri: printed.uri });
  await waitFor(() => expect(printed.exists).toBe(false));
  expect(sharing.shareAsync).not.toHaveBeenCalled();
  expect(sheet.result.current).toMatchObject({ progress: null, failure: null });
});

test('a failed print is reported and the sheet stays', async () => {
  printer.printToFileAsync.mockRejectedValue(codedError('ERR_PDF_WRITE'));
  const { result, start, settled, onDone } = await openSheet();
  await start(await notePdf(), 'share');
  await settled();
  expect(result.current.failure).toEqual({ cause: 'unmade' });
  expect(onDone).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('a refused folder offers sharing the same file', async () => {
    fileSystem.pickDirectoryAsync.mockRejectedValue(codedError('ERR_INVALID_PERMISSION'));
    const { result, start, settled, onDone } = await openSheet();
    await start(png, 'save');
    await settled();
    await act(() => result.current.failure.tryAgain());
    await settled();
    expect(sharing.shareAsync.mock.lastCall[0]).toMatch(/Plan\.png$/);
    expect(onDone).toHaveBeenCalledTimes(1);
  });

  test('a cancelled folder picker changes nothing, and a save says so', async () => {
    fileSystem.pickDirectoryAsync.mockRejectedValueOnce(codedError('ERR_PICKER_CANCELLED'));
    const { result, start, settled, onDone } = await openSheet();
    await start(png, 'save');
    await settled();
    expect([result.current.failure, onDone.mock.calls, mockToast.mock.calls]).toEqual([null, [], []]);
    await start(png, 'save');
    await settled();
    expect(mockToast).toHaveBeenCalledWith('Saved to files');
  });
}
