import { File, Paths } from 'expo-file-system';

import { documentCache } from './documentCache';

test.each(['exports', 'DocumentPicker'])('clear deletes the files in %s', async (directoryName) => {
  const file = new File(Paths.cache, directoryName, 'customers.csv');
  file.create({ intermediates: true });

  await documentCache.clear();

  expect(file.exists).toBe(false);
});

test('clear succeeds before any import or export', async () => {
  await expect(documentCache.clear()).resolves.toBeUndefined();
});
