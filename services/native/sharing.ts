import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareService } from '../sharing';
import { getExportDirectory } from './documentCache';

export const sharing: ShareService = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareCsvDownload({ url, headers, fileName, signal }) {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    // An export can be 60 MB, so it is streamed to disk and never enters JavaScript.
    const file = await File.downloadFileAsync(url, new File(directory, fileName), {
      headers,
      idempotent: true,
      signal,
    });
    // The file stays until sign-out, since an Android app can read it after the share sheet has closed.
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
