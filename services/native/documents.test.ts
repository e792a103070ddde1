import { getDocumentAsync } from 'expo-document-picker';

import { documents } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a picked file has an upload part with a type, even when its provider reports none', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/a.csv', name: 'Clientèle.csv', size: 120 }],
  });

  expect(await documents.pickCsvFile()).toEqual({
    name: 'Clientèle.csv',
    byteCount: 120,
    uploadPart: { uri: 'file:///cache/a.csv', name: 'upload.csv', type: 'text/csv' },
  });
});

test('a cancelled picker resolves to null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickCsvFile()).toBeNull();
});
