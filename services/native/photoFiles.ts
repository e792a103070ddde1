import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoFiles } from '../coreServices';

/** The system never purges the document directory, unlike the cache directory that the picker writes to. */
const getDirectory = () => new Directory(Paths.document, 'photos');
const getFile = (fileName: string) => new File(getDirectory(), fileName);

export const photoFiles: PhotoFiles = {
  getByteCount: async (sourceUri) => new File(sourceUri).size,

  async saveFile(sourceUri, fileName) {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).move(getFile(fileName));
  },

  getUri: async (fileName) => getFile(fileName).uri,

  async getUploadPart(fileName) {
    const file = getFile(fileName);
    return file.exists ? { uri: file.uri, name: fileName, type: 'image/jpeg' } : null;
  },

  async listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async removeFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },

  async clearImageCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
