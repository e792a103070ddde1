import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { type CsvDownload, DownloadError, type ShareService } from '../sharing';
import { getExportDirectory } from './documentCache';

/** expo-file-system reports an HTTP status only in its message: "status 403" on iOS, "status: 403" on Android. */
const HTTP_STATUS = /response has status:? (\d{3})/;

/** An export can be 60 MB, so it is streamed to disk and never enters JavaScript. */
async function downloadFile({ url, headers, fileName, signal }: CsvDownload): Promise<File> {
  try {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    return await File.downloadFileAsync(url, new File(directory, fileName), { headers, idempotent: true, signal });
  } catch (error) {
    const message = String(error);
    const status = HTTP_STATUS.exec(message)?.[1];
    throw new DownloadError(message, status ? Number(status) : null);
  }
}

export const sharing: ShareService = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareCsvDownload(download) {
    const file = await downloadFile(download);
    // The file stays until sign-out, since an Android app can read it after the share sheet has closed.
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
