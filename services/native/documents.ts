import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentService } from '../documents';

export const documents: DocumentService = {
  async pickCsvFile() {
    // File providers disagree on the MIME type of CSV, so the picker offers every file and the server checks its content.
    const { assets } = await getDocumentAsync();
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      name: asset.name,
      byteCount: asset.size,
      uploadPart: { uri: asset.uri, name: 'upload.csv', type: 'text/csv' },
    };
  },
};
