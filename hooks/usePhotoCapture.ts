import { useEffect, useRef, useState } from 'react';

import { reportRecovery } from '../components/media/reportRecovery';
import { showStorageError } from '../components/sync/showStorageError';
import { showToast } from '../components/ui/Toast';
import { usePhotoDrafts } from '../contexts/PhotoDraftsContext';
import {
  type CaptureTarget,
  describeSkippedPhotos,
  getCaptureLimit,
  type PhotoDraft,
  type PhotoSource,
} from '../domain/photos';
import type { Media } from '../domain/types';
import { playSaveHaptic } from './useSaveChanges';

const LAUNCH_FAILURE_MESSAGES: Record<PhotoSource, string> = {
  camera: 'The camera could not be opened. Check that this phone has free space, then try again.',
  library: 'Those photos could not be opened. Check that this phone has free space, then try again.',
};

type Activity = 'capturing' | 'saving';

/** The photos of one Photo Capture screen. Its actions run one at a time, and resolve to whether they succeeded. */
export function usePhotoCapture(target: CaptureTarget, jobPhotos: readonly Media[]) {
  const photoDrafts = usePhotoDrafts();
  const [drafts, setDrafts] = useState<PhotoDraft[]>([]);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const [activity, setActivity] = useState<Activity | null>(null);
  const isRunningRef = useRef(false);
  const draftIds = new Set(drafts.map(({ mediaId }) => mediaId));
  const limit = getCaptureLimit(jobPhotos.filter(({ id }) => !draftIds.has(id)).length);

  // The screen can close without the user's choice, as when the user is removed from the organization. When the
  // session is closed too, this fails, and the next session recovers the drafts.
  useEffect(() => () => void reportRecovery(photoDrafts.queueRemainingDrafts().catch(() => [])), [photoDrafts]);

  async function runAction(nextActivity: Activity, action: () => Promise<boolean>, onError: () => void) {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setActivity(nextActivity);
    try {
      return await action();
    } catch {
      onError();
      return false;
    } finally {
      isRunningRef.current = false;
      setActivity(null);
    }
  }

  async function capturePhotos(source: PhotoSource): Promise<boolean> {
    const result = await photoDrafts.capturePhotos({
      target,
      source,
      maxCount: limit - drafts.length,
      onDraft: (draft) => setDrafts((current) => [...current, draft]),
    });
    setDeniedSource(result.status === 'denied' ? source : null);
    if (result.status === 'denied') return false;

    const message = describeSkippedPhotos(result, limit);
    if (message) showToast({ variant: 'error', message });
    return message === '';
  }

  async function addDrafts(): Promise<boolean> {
    await photoDrafts.queueDrafts(drafts);
    playSaveHaptic();
    return true;
  }

  async function discardDrafts(discardedDrafts: PhotoDraft[]): Promise<boolean> {
    await photoDrafts.discardDrafts(discardedDrafts);
    const discardedIds = new Set(discardedDrafts.map(({ mediaId }) => mediaId));
    setDrafts((current) => current.filter(({ mediaId }) => !discardedIds.has(mediaId)));
    return true;
  }

  function setCaption(draft: PhotoDraft, caption: string): void {
    const updatedDraft = { ...draft, caption };
    setDrafts((current) => current.map((other) => (other.mediaId === draft.mediaId ? updatedDraft : other)));
    photoDrafts.saveDraft(updatedDraft).catch(showStorageError);
  }

  return {
    drafts,
    limit,
    activity,
    deniedSource,
    dismissDenial: () => setDeniedSource(null),
    setCaption,
    addDrafts: () => runAction('saving', addDrafts, showStorageError),
    discardDrafts: (discarded: PhotoDraft[]) => runAction('saving', () => discardDrafts(discarded), showStorageError),
    capturePhotos: (source: PhotoSource) =>
      runAction(
        'capturing',
        () => capturePhotos(source),
        () => showToast({ variant: 'error', message: LAUNCH_FAILURE_MESSAGES[source] }),
      ),
  };
}
