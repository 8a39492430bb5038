import { Directory, File, Paths } from 'expo-file-system';

import { fileStorage } from './fileStorage';

// jest-expo replaces the library's native module with a file system in memory.

const BYTES = Uint8Array.of(1, 2, 3);

afterEach(() => fileStorage.deleteDirectory('account'));

it('reads what it wrote', async () => {
  await fileStorage.writeFile('account/letter.pdf', BYTES);

  expect(await fileStorage.readFile('account/letter.pdf')).toEqual(BYTES);
});

it('keeps files in the document directory, which the system does not clear', async () => {
  await fileStorage.writeFile('account/letter.pdf', BYTES);

  expect(await fileStorage.getUri('account/letter.pdf')).toContain(Paths.document.uri);
});

it('leaves no file after a failed write', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await expect(fileStorage.writeFile('account/letter.pdf', BYTES)).rejects.toThrow('No space');

  expect(new Directory(Paths.document, 'files', 'account').list()).toEqual([]);
});

it('deletes a directory with its files', async () => {
  await fileStorage.writeFile('account/letter.pdf', BYTES);

  await fileStorage.deleteDirectory('account');

  expect(await fileStorage.getUri('account/letter.pdf')).toBeNull();
});

it('ignores the deletion of a missing file', async () => {
  await expect(fileStorage.deleteFile('account/missing.pdf')).resolves.toBeUndefined();
});

it('keeps only the latest outgoing file', async () => {
  const firstUri = await fileStorage.writeOutgoingFile('First.pdf', BYTES);
  const secondUri = await fileStorage.writeOutgoingFile('Second.pdf', BYTES);

  expect([firstUri, secondUri].filter((uri) => new File(uri).exists)).toEqual([secondUri]);
});

it('joins the chunks of a streamed outgoing file', async () => {
  const file = fileStorage.openOutgoingFile('Diary.zip');
  file.write(Uint8Array.of(1));
  file.write(Uint8Array.of(2, 3));

  expect(await new File(file.close()).bytes()).toEqual(BYTES);
});

it('deletes a streamed outgoing file that is discarded', () => {
  const file = fileStorage.openOutgoingFile('Diary.zip');
  file.write(BYTES);

  file.discard();

  expect(new Directory(Paths.cache, 'outgoing').list()).toEqual([]);
});
