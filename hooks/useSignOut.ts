import { showToast } from '../components/ui/Toast';
import { useServices } from '../contexts/ServicesContext';
import { useSession, useSessionManager } from '../contexts/SessionContext';
import { countUnsentEntries } from '../domain/syncState';
import { formatCount } from '../domain/text';
import type { DialogRequest } from '../services/types';
import type { RootState } from '../store/createStore';
import { useAsyncAction } from './useAsyncAction';

function buildSignOutDialog(
  { outbox: { entries, notices }, drafts }: RootState,
  hasAttemptedSync: boolean,
): DialogRequest<'sync' | 'signOut'> {
  const unsentCount = countUnsentEntries(entries);
  const draftCount = Object.keys(drafts.notesByJobId).length;
  const discardButton = { label: 'Discard and sign out', value: 'signOut', isDestructive: true } as const;
  if (unsentCount > 0) {
    return {
      title: `${formatCount(unsentCount, 'change')} ${hasAttemptedSync ? 'still not sent' : 'not sent yet'}`,
      message: `Signing out deletes unsent work from this phone. ${hasAttemptedSync ? 'Sync status shows what is holding it up.' : 'Sync first to keep it.'}`,
      buttons: [discardButton, { label: 'Sync first', value: 'sync' }],
    };
  }
  if (notices.length > 0) {
    return {
      title: `${formatCount(notices.length, 'overwritten change')} to review`,
      message: 'Signing out deletes your version from this phone. Open Sync status to keep it.',
      buttons: [discardButton],
    };
  }
  if (draftCount > 0) {
    return {
      title: formatCount(draftCount, 'unsaved note'),
      message: 'Signing out deletes your drafts from this phone. Open Sync status to finish or copy them.',
      buttons: [discardButton],
    };
  }
  return {
    title: 'Sign out?',
    message: 'Everything you saved has been sent. You will need a connection to sign in again.',
    buttons: [{ label: 'Sign out', value: 'signOut', isDestructive: true }],
  };
}

/** `signOut` asks first, and asks again with the new count after each "Sync first". */
export function useSignOut() {
  const { dialogs } = useServices();
  const sessionManager = useSessionManager();
  const { store, sync } = useSession();

  async function confirmSignOut({ hasAttemptedSync }: { hasAttemptedSync: boolean }): Promise<boolean> {
    const choice = await dialogs.showDialog(buildSignOutDialog(store.getState(), hasAttemptedSync));
    if (choice !== 'sync') return choice === 'signOut';
    await sync.syncNow();
    return confirmSignOut({ hasAttemptedSync: true });
  }

  const [signOut, isSigningOut] = useAsyncAction(async () => {
    try {
      if (await confirmSignOut({ hasAttemptedSync: false })) await sessionManager.signOut();
    } catch {
      showToast({ variant: 'error', message: 'Signing out did not finish. Try again.' });
    }
  });

  return { signOut, isSigningOut };
}
