import { Directory, Paths } from 'expo-file-system';

import type { DocumentCache } from '../coreServices';

export const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** expo-document-picker copies each picked file here, on both platforms. */
const getPickerDirectory = () => new Directory(Paths.cache, 'DocumentPicker');

export const documentCache: DocumentCache = {
  async clear() {
    for (const directory of [getExportDirectory(), getPickerDirectory()]) {
      if (directory.exists) directory.delete();
    }
  },
};
