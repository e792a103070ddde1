import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback } from 'react';

import { showStorageError } from '../components/sync/showStorageError';
import { useSession } from '../contexts/SessionContext';
import type { Change, OutboxEntry } from '../domain/outbox/entries';

export function playSaveHaptic(): void {
  // Not every device has a haptic engine.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}

/**
 * Returns the function through which screens write. It resolves to the stored outbox entries, or to null when nothing
 * was saved. The user has then seen the error, and the caller keeps its form open.
 */
export function useSaveChanges(): (changes: readonly Change[]) => Promise<OutboxEntry[] | null> {
  const { sync } = useSession();
  return useCallback(
    async (changes) => {
      try {
        const entries = await sync.saveChanges(changes);
        playSaveHaptic();
        return entries;
      } catch {
        showStorageError();
        return null;
      }
    },
    [sync],
  );
}
