import { showToast } from '../components/ui/Toast';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { getErrorMessage } from '../domain/errorMessages';
import type { Media } from '../domain/types';
import type { DialogRequest } from '../services/types';
import type { RootState } from '../store/createStore';
import { useAppSelector } from './useStore';

const DISCARD_DIALOG: DialogRequest<true> = {
  title: 'Discard this photo?',
  message: 'It has not been uploaded, so it cannot be brought back.',
  buttons: [{ label: 'Discard', value: true, isDestructive: true }],
};

const selectUnsentEntry = ({ outbox }: RootState, mediaId: string) =>
  outbox.entries.find(
    ({ op, payload, state }) => op === 'media.upload' && payload.mediaId === mediaId && state !== 'acknowledged',
  );

const showStorageError = () => showToast({ variant: 'error', message: getErrorMessage('STORAGE_FAILED') });

export function usePhotoUpload({ id, uploadState }: Media) {
  const { dialogs } = useServices();
  const { store, sync } = useSession();
  const entry = useAppSelector((state) => selectUnsentEntry(state, id));
  const progress = useAppSelector((state) => state.connection.uploadProgress[id]);

  async function retryUpload(): Promise<void> {
    if (entry) await sync.retryEntry(entry).catch(showStorageError);
  }

  async function discardPhoto(): Promise<void> {
    if (!(await dialogs.showDialog(DISCARD_DIALOG))) return;
    // The upload can start or finish while the dialog is open.
    const state = store.getState();
    const currentEntry = selectUnsentEntry(state, id);
    if (currentEntry && !(id in state.connection.uploadProgress)) {
      await sync.discardEntry(currentEntry).catch(showStorageError);
    } else {
      showToast({ variant: 'error', message: 'This photo was already sent, so it was not discarded.' });
    }
  }

  return {
    uploadState: uploadState === 'queued' && progress !== undefined ? 'uploading' : uploadState,
    progress: progress ?? 0,
    errorCode: entry?.lastError,
    retryUpload,
    discardPhoto,
  } as const;
}
