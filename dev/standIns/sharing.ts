import type { ShareService } from '../../services/sharing';
import { dialogs } from './dialogs';

/** A desktop browser has no share sheet: text appears in a dialog, and a file becomes a download. */
export const sharing: ShareService = {
  async shareText(message) {
    await dialogs.showDialog({ title: 'Share', message, buttons: [], cancelLabel: 'Done' });
  },

  async shareCsvDownload({ url, headers, fileName, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
