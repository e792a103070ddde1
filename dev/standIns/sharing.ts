import { DownloadError, type ShareService } from '../../services/sharing';
import { dialogs } from './dialogs';

/** A desktop browser has no share sheet: text appears in a dialog, and a file becomes a download. */
export const sharing: ShareService = {
  async shareText(message) {
    await dialogs.showDialog({ title: 'Share', message, buttons: [], cancelLabel: 'Done' });
  },

  async shareCsvDownload({ url, headers, fileName, signal }) {
    const response = await fetch(url, { headers, signal }).catch((error: Error) => {
      throw new DownloadError(error.message, null);
    });
    if (!response.ok) throw new DownloadError(`GET ${url} returned status ${response.status}`, response.status);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
