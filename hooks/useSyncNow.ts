import { showToast } from '../components/ui/Toast';
import { useSession } from '../contexts/SessionContext';
import { getErrorMessage } from '../domain/errorMessages';
import { countUnsentEntries } from '../domain/syncState';
import { formatCount } from '../domain/text';
import { selectSyncError } from '../store/selectors';
import { useAsyncAction } from './useAsyncAction';

/** `syncNow` reports its result in a toast. */
export function useSyncNow() {
  const { store, sync } = useSession();

  const [syncNow, isSyncing] = useAsyncAction(async () => {
    if (await sync.syncNow()) {
      const unsentCount = countUnsentEntries(store.getState().outbox.entries);
      if (unsentCount === 0) showToast({ variant: 'success', message: 'Everything is up to date' });
      else showToast({ variant: 'info', message: `Synced, with ${formatCount(unsentCount, 'change')} not sent yet` });
      return;
    }
    const errorCode = selectSyncError(store.getState());
    showToast({
      variant: 'error',
      message: 'Sync did not finish',
      detail: errorCode ? getErrorMessage(errorCode) : 'Your changes are safe on this phone.',
    });
  });

  return { syncNow, isSyncing };
}
