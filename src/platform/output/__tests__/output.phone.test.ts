import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { output } from '..';
import { pickFolder } from '../pickFolder';
import { codedError, fileSystem, printer, sharing } from './nativeModules';

const PLAN = { name: 'Plan B', type: 'png' };
const BYTES = Uint8Array.from({ length: 2_500_000 }, (_, index) => index % 251);
const sharedFile = () => new File(sharing.shareAsync.mock.lastCall[0]);

async function print({ html }) {
  new Directory(Paths.cache, 'Print').create({ idempotent: true });
  const file = new File(Paths.cache, 'Print', `${printer.printToFileAsync.mock.calls.length}.pdf`);
  await file.write(`printed ${html}`);
  return { uri: file.uri, numberOfPages: 1 };
}

beforeEach(() => {
  fileSystem.__resetMockFileSystem();
  sharing.shareAsync.mockReset().mockResolvedValue(undefined);
  printer.printToFileAsync.mockReset().mockImplementation(print);
});
afterEach(() => {
  jest.useRealTimers();
});

test('sharing hands over a named, typed file that holds every chunk', async () => {
  const file = await output.stageFile(PLAN, ['one ', new TextEncoder().encode('two')]);
  expect(await file.deliver('share')).toBe('handed-over');
  expect(sharing.shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*cache.*\/Plan%20B\.png$/), {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: 'Plan B',
  });
  expect(await sharedFile().text()).toBe('one two');
});

test('a second export of the same name leaves the first for whoever is still reading it', async () => {
  const first = await output.stageFile(PLAN, ['first']);
  await output.stageFile(PLAN, ['second']);
  await first.deliver('share');
  expect(await sharedFile().text()).toBe('first');
});

test('a file that could not be finished is not left behind', async () => {
  function* failing() {
    yield 'start';
    throw new Error('No space left');
  }
  await expect(output.stageFile(PLAN, failing())).rejects.toThrow('No space left');
  expect(new Directory(Paths.cache, 'Exports').list()).toEqual([]);
});

test('a failed share can be tried again', async () => {
  const file = await output.stageFile(PLAN, ['ink']);
  sharing.shareAsync.mockRejectedValueOnce(codedError('ERR_SHARING_IN_PROGRESS'));
  await expect(file.deliver('share')).rejects.toThrow();
  expect(await file.deliver('share')).toBe('handed-over');
});

test('a PDF is printed on A4 and shared under its title', async () => {
  await (await output.stagePdf('Lab', '<p>', 56)).deliver('share');
  const margins = { left: 56, top: 56, right: 56, bottom: 56 };
  expect(printer.printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    margins,
    textZoom: 100,
  });
  expect(sharing.shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect([sharedFile().name, await sharedFile().text()]).toEqual(['Lab.pdf', 'printed <p>']);
});

test('prints run one at a time, and one that never answers fails without blocking the next', async () => {
  jest.useFakeTimers();
  printer.printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
  const stuck = expect(output.stagePdf('Stuck', 'a', 0)).rejects.toThrow('too long');
  const next = output.stagePdf('Next', 'b', 0);
  await jest.advanceTimersByTimeAsync(1000);
  expect(printer.printToFileAsync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(180_000);
  await stuck;
  await (await next).deliver('share');
  expect(await sharedFile().text()).toBe('printed b');
});

test('the next launch deletes temporary files and nothing else', async () => {
  await output.stagePdf('Lab', '<p>', 0);
  await new File(Paths.cache, 'other').write('kept');
  output.clearStaged();
  expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['other']);
});

if (Platform.OS === 'ios') {
  test('Save to files opens the share sheet', async () => {
    expect(await (await output.stageFile(PLAN, ['ink'])).deliver('save')).toBe('handed-over');
    expect(await sharedFile().text()).toBe('ink');
  });
} else {
  describe('Save to files', () => {
    const save = async () => (await output.stageFile({ name: 'Plan', type: 'png' }, [BYTES])).deliver('save');
    beforeEach(() => fileSystem.pickDirectoryAsync.mockReset().mockResolvedValue({ uri: Paths.document.uri }));

    test('copies the whole file into the chosen folder', async () => {
      expect(await save()).toBe('saved');
      const [saved] = Paths.document.list();
      expect(Buffer.from(await saved.bytes()).equals(BYTES)).toBe(true);
    });

    test('starts the picker in Documents, and then in the folder that was last chosen', async () => {
      const storage = 'content://com.android.externalstorage.documents';
      await AsyncStorage.clear();
      fileSystem.pickDirectoryAsync.mockResolvedValue({ uri: `${storage}/tree/primary%3ASchool%2FMaths/` });
      await pickFolder();
      await pickFolder();
      expect(fileSystem.pickDirectoryAsync.mock.calls).toEqual([
        [`${storage}/document/primary%3ADocuments`],
        [`${storage}/document/primary%3ASchool%2FMaths`],
      ]);
    });

    test('changes nothing when the picker is cancelled', async () => {
      fileSystem.pickDirectoryAsync.mockRejectedValue(codedError('ERR_PICKER_CANCELLED'));
      expect(await save()).toBe('dismissed');
      expect(Paths.document.list()).toEqual([]);
      expect(sharing.shareAsync).not.toHaveBeenCalled();
    });

    test('leaves no partial file when the folder fills up', async () => {
      jest.spyOn(fileSystem.FileSystemFileHandle.prototype, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
      await expect(save()).rejects.toThrow('ENOSPC');
      expect(Paths.document.list()).toEqual([]);
    });
  });
}
