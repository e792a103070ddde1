import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentCache } from '../../services/coreServices';
import type { DocumentService } from '../../services/documents';

/** A browser's FormData takes the File itself. */
export const documents: DocumentService = {
  async pickCsvFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, byteCount: file.size, uploadPart: file } : null;
  },
};

/** A page keeps no copy of a picked or downloaded file. */
export const documentCache: DocumentCache = { clear: async () => {} };
