import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { photoFiles } from './photoFiles';

jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));

function createPickedFile(): string {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write('jpeg bytes');
  return file.uri;
}

afterEach(() => {
  const directory = new Directory(Paths.document, 'photos');
  if (directory.exists) directory.delete();
});

test('a saved photo moves from the cache to the document directory', async () => {
  const sourceUri = createPickedFile();

  await photoFiles.saveFile(sourceUri, 'a.jpg');

  expect(await new File(Paths.document, 'photos', 'a.jpg').text()).toBe('jpeg bytes');
  expect(new File(sourceUri).exists).toBe(false);
});

test('the byte count is that of the temporary file', async () => {
  expect(await photoFiles.getByteCount(createPickedFile())).toBe('jpeg bytes'.length);
});

test('a failed move rejects the save', async () => {
  const purgedFile = new File(Paths.cache, 'purged.jpg');

  await expect(photoFiles.saveFile(purgedFile.uri, 'a.jpg')).rejects.toThrow();
});

test('an upload part has the type that Android requires', async () => {
  await photoFiles.saveFile(createPickedFile(), 'a.jpg');

  const uploadPart = await photoFiles.getUploadPart('a.jpg');

  expect(uploadPart).toEqual({ uri: await photoFiles.getUri('a.jpg'), name: 'a.jpg', type: 'image/jpeg' });
});

test('a missing file has no upload part', async () => {
  expect(await photoFiles.getUploadPart('missing.jpg')).toBeNull();
});

test('the list is empty before the first photo is saved', async () => {
  expect(await photoFiles.listFileNames()).toEqual([]);
});

test('removing a photo keeps the others', async () => {
  await photoFiles.saveFile(createPickedFile(), 'a.jpg');
  await photoFiles.saveFile(createPickedFile(), 'b.jpg');

  await photoFiles.removeFile('a.jpg');

  expect(await photoFiles.listFileNames()).toEqual(['b.jpg']);
});

test('removing a missing file succeeds', async () => {
  await expect(photoFiles.removeFile('missing.jpg')).resolves.toBeUndefined();
});

test('clearing the image cache covers memory and disk', async () => {
  await photoFiles.clearImageCache();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
