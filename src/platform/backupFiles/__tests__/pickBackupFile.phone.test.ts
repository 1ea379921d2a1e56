import { File, Paths } from 'expo-file-system';
import { pickBackupFile } from '..';
import { codedError, fileSystem } from '../../output/__tests__/nativeModules';

test('a picked file is streamed whole, in chunks', async () => {
  const bytes = Uint8Array.from({ length: 300_000 }, (_, index) => index % 251);
  const picked = new File(Paths.cache, 'Notebook backup.jsonl');
  await picked.write(bytes);
  jest.spyOn(fileSystem, 'pickFileAsync').mockResolvedValue({ uri: picked.uri });

  const file = await pickBackupFile();
  const chunks = [];
  for await (const chunk of file.chunks()) chunks.push(chunk);
  expect([file.size, chunks.length]).toEqual([bytes.length, 3]);
  expect(Buffer.concat(chunks).equals(Buffer.from(bytes))).toBe(true);
});

test('dismissing the picker gives no file', async () => {
  jest.spyOn(fileSystem, 'pickFileAsync').mockRejectedValue(codedError('ERR_PICKER_CANCELLED'));
  expect(await pickBackupFile()).toBeNull();
});
