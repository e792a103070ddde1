import { showStorageError } from '../components/sync/showStorageError';
import { showToast } from '../components/ui/Toast';
import { useSession } from '../contexts/SessionContext';
import type { Media } from '../domain/types';
import type { RootState } from '../store/createStore';
import { useConfirmation } from './useConfirmation';
import { useAppSelector } from './useStore';

const DISCARD_CONFIRMATION = {
  title: 'Discard this photo?',
  message: 'It has not been uploaded, so it cannot be brought back.',
  confirmLabel: 'Discard',
};

const selectUnsentEntry = ({ outbox }: RootState, mediaId: string) =>
  outbox.entries.find(
    ({ op, payload, state }) => op === 'media.upload' && payload.mediaId === mediaId && state !== 'acknowledged',
  );

export function usePhotoUpload({ id, uploadState }: Media) {
  const confirmAction = useConfirmation();
  const { store, sync } = useSession();
  const entry = useAppSelector((state) => selectUnsentEntry(state, id));
  const progress = useAppSelector((state) => state.connection.uploadProgress[id]);

  async function retryUpload(): Promise<void> {
    if (entry) await sync.retryEntry(entry).catch(showStorageError);
  }

  /** Resolves to whether the photo was discarded. */
  async function discardPhoto(): Promise<boolean> {
    if (!(await confirmAction(DISCARD_CONFIRMATION))) return false;
    // The upload can start or finish while the dialog is open.
    const state = store.getState();
    const currentEntry = selectUnsentEntry(state, id);
    if (!currentEntry || id in state.connection.uploadProgress) {
      showToast({ variant: 'error', message: 'The upload had already started, so the photo was not discarded.' });
      return false;
    }
    await sync.discardEntry(currentEntry).catch(showStorageError);
    return !selectUnsentEntry(store.getState(), id);
  }

  return {
    uploadState: uploadState === 'queued' && progress !== undefined ? 'uploading' : uploadState,
    progress: progress ?? 0,
    errorCode: entry?.lastError,
    retryUpload,
    discardPhoto,
  } as const;
}
