import { selectUpload } from '../../domain/outbox/queue';
import { toRequestFailure } from '../../services/api/requestFailure';
import { postPhoto } from '../../services/api/syncApi';
import { clearUploadProgress, setUploadProgress } from '../slices/connection';
import { isPermanentFailure, recordSendFailure } from './sendFailure';
import type { SyncContext } from './syncContext';

/** Uploads the organization's next due photo. Resolves to true when the queue can continue. */
export async function uploadNextPhoto(context: SyncContext, orgId: string, signal: AbortSignal): Promise<boolean> {
  const { http, outbox, services, store } = context;
  const entry = selectUpload(await outbox.readEntries(orgId), services.clock.getTime());
  if (!entry) return false;

  const { mediaId, fileName } = entry.payload;
  const file = await services.photoFiles.getUploadPart(fileName);
  if (!file) {
    await outbox.rejectEntry(entry, 'PHOTO_FILE_MISSING');
    return true;
  }

  // axios throttles progress events, so the last one can arrive after the request has failed.
  let isInFlight = true;
  const onProgress = (fraction: number) => isInFlight && store.dispatch(setUploadProgress({ mediaId, fraction }));
  // A photo in flight cannot be discarded, and its first progress event can be late. An offline attempt stays queued.
  if (!store.getState().connection.syncErrors[orgId]) onProgress(0);
  try {
    await postPhoto(http, { entry, file, signal, onProgress });
    await outbox.acknowledgeEntries([entry]);
    return true;
  } catch (error) {
    const failure = toRequestFailure(error);
    await recordSendFailure(context, entry, failure);
    return isPermanentFailure(failure);
  } finally {
    isInFlight = false;
    store.dispatch(clearUploadProgress(mediaId));
  }
}
