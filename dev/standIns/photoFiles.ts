import { createStore, del, get, keys, set } from 'idb-keyval';

import type { PhotoFiles } from '../../services/coreServices';

const store = createStore('spokeday-photos', 'files');

const readFile = (fileName: string) => get<Blob>(fileName, store);
const fetchBlob = async (uri: string) => (await fetch(uri)).blob();

/** Keeps the bytes in IndexedDB, since a `blob:` URI does not survive a reload. */
export const photoFiles: PhotoFiles = {
  getByteCount: async (sourceUri) => (await fetchBlob(sourceUri)).size,
  saveFile: async (sourceUri, fileName) => set(fileName, await fetchBlob(sourceUri), store),
  // As on a phone, a missing file has a URI that fails to load.
  getUri: async (fileName) => URL.createObjectURL((await readFile(fileName)) ?? new Blob()),
  getUploadPart: async (fileName) => (await readFile(fileName)) ?? null,
  listFileNames: () => keys<string>(store),
  removeFile: (fileName) => del(fileName, store),
  // expo-image has no cache of its own in a browser.
  clearImageCache: async () => {},
};
