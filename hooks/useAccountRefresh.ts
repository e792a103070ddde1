import { useCallback, useEffect, useState } from 'react';

import { useSession } from '../contexts/SessionContext';
import { useAppSelector } from './useStore';

/** Fetches the user's profile and organizations on mount, when connectivity changes, and on `refreshAccount`. */
export function useAccountRefresh() {
  const { sync } = useSession();
  const isConnected = useAppSelector((state) => state.connection.isConnected);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  const loadAccount = useCallback(
    () =>
      sync.refreshAccount().then(
        () => setStatus('loaded'),
        () => setStatus('failed'),
      ),
    [sync],
  );

  useEffect(() => {
    void loadAccount();
  }, [loadAccount, isConnected]);

  function refreshAccount(): void {
    setStatus('loading');
    void loadAccount();
  }

  return { status, refreshAccount };
}
