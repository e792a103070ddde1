import { useState } from 'react';

import { showToast } from '../components/ui/Toast';
import { useServices } from '../contexts/ServicesContext';
import { useSession, useSessionManager } from '../contexts/SessionContext';
import { countUnsentEntries } from '../domain/syncState';
import { formatCount } from '../domain/text';
import type { DialogRequest } from '../services/types';

function buildSignOutDialog(unsentCount: number, hasTriedSync: boolean): DialogRequest<'sync' | 'signOut'> {
  if (unsentCount === 0) {
    return {
      title: 'Sign out?',
      message: 'Everything you saved has been sent. You will need a connection to sign in again.',
      buttons: [{ label: 'Sign out', value: 'signOut', isDestructive: true }],
    };
  }
  return {
    title: `${formatCount(unsentCount, 'change')} ${hasTriedSync ? 'still not sent' : 'not sent yet'}`,
    message: 'Signing out deletes unsent work from this phone. Sync first to keep it.',
    buttons: [
      { label: 'Discard and sign out', value: 'signOut', isDestructive: true },
      { label: 'Sync first', value: 'sync' },
    ],
  };
}

/** `signOut` asks first, and asks again with the new count after each "Sync first". */
export function useSignOut() {
  const { dialogs } = useServices();
  const sessionManager = useSessionManager();
  const { store, sync } = useSession();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut({ hasTriedSync }: { hasTriedSync: boolean }): Promise<boolean> {
    const unsentCount = countUnsentEntries(store.getState().outbox.entries);
    const choice = await dialogs.showDialog(buildSignOutDialog(unsentCount, hasTriedSync));
    if (choice !== 'sync') return choice === 'signOut';
    await sync.syncNow();
    return confirmSignOut({ hasTriedSync: true });
  }

  async function signOut(): Promise<void> {
    if (isSigningOut) return;
    setIsSigningOut(true);
    try {
      if (await confirmSignOut({ hasTriedSync: false })) await sessionManager.signOut();
    } catch {
      showToast({ variant: 'error', message: 'Signing out did not finish. Try again.' });
    }
    setIsSigningOut(false);
  }

  return { signOut, isSigningOut };
}
