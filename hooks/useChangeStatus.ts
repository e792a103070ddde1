import { showStorageError } from '../components/sync/showStorageError';
import { showToast } from '../components/ui/Toast';
import { useSession } from '../contexts/SessionContext';
import type { OutboxEntry } from '../domain/outbox/entries';
import { UNDO_WINDOW_MS } from '../domain/outbox/queue';
import { isFinishedStatus, STATUS_LABELS } from '../domain/status';
import type { Job, JobStatus } from '../domain/types';
import { useSaveChanges } from './useSaveChanges';

/** Returns a function that saves a status change, with Undo for one that finishes the job. It resolves to false on failure. */
export function useChangeStatus(): (job: Job, status: JobStatus) => Promise<boolean> {
  const { sync } = useSession();
  const saveChanges = useSaveChanges();

  async function undoChange(entry: OutboxEntry) {
    try {
      if (await sync.undoEntry(entry)) return;
      showToast({
        variant: 'error',
        message: 'Too late to undo',
        detail: 'A manager can reopen the job from History.',
      });
    } catch {
      showStorageError();
    }
  }

  return async (job, status) => {
    const entries = await saveChanges([
      { op: 'status.change', payload: { jobId: job.id, from: job.status, to: status } },
    ]);
    const entry = entries?.[0];
    if (entry && isFinishedStatus(status)) {
      showToast({
        variant: 'success',
        message: `${STATUS_LABELS[status]} and moved to History`,
        detail: entry.subject,
        action: { label: 'Undo', onPress: () => void undoChange(entry) },
        durationMs: UNDO_WINDOW_MS,
        isPinned: true,
      });
    }
    return entry !== undefined;
  };
}
