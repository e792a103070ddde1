import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { formatRelativeTime } from '../domain/dateFormat';
import { formatCount } from '../domain/text';
import type { RootState } from '../store/createStore';
import { useAppSelector } from './useStore';
import { useSyncState } from './useSyncState';

const REFRESH_INTERVAL_MS = 30_000;

/** Without an active organization, returns the latest time of any. Zero means never. */
const selectLastSyncTime = ({ account: { activeOrgId, lastSyncTimes } }: RootState) =>
  activeOrgId ? (lastSyncTimes[activeOrgId] ?? 0) : Math.max(0, ...Object.values(lastSyncTimes));

/** Returns "2 changes queued" and "Last synced 5 min ago". */
export function useQueueSummary() {
  const { clock } = useServices();
  const { unsentCount } = useSyncState();
  const lastSyncTime = useAppSelector(selectLastSyncTime);
  const [now, setNow] = useState(() => clock.getTime());

  useEffect(() => clock.startTimer(() => setNow(clock.getTime()), REFRESH_INTERVAL_MS), [clock, now]);

  return {
    queuedLabel: `${formatCount(unsentCount, 'change')} queued`,
    lastSyncLabel: lastSyncTime ? `Last synced ${formatRelativeTime(lastSyncTime, now)}` : 'Not synced yet',
  };
}
