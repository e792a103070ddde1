import type { PhotoDraft } from '../../domain/photos';
import { formatCount } from '../../domain/text';
import { showToast } from '../ui/Toast';

/** Reports the drafts that `recovery` queues without the user having added them. */
export async function reportRecovery(recovery: Promise<PhotoDraft[]>): Promise<void> {
  try {
    const drafts = await recovery;
    if (drafts.length === 0) return;
    const message = `${formatCount(drafts.length, 'photo')} kept and queued for upload`;
    showToast({ variant: 'info', message, detail: drafts[0]?.subject });
  } catch {
    showToast({
      variant: 'error',
      message: 'Your last photos could not be checked.',
      detail: 'If any are missing, free up some space and reopen the app.',
    });
  }
}
