import { useQueueSummary } from '../../hooks/useQueueSummary';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useSyncState } from '../../hooks/useSyncState';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { SYNC_STATUS_DETAILS } from './syncStatusDetails';

interface SyncNowRowProps {
  hasIcon?: boolean;
}

export function SyncNowRow({ hasIcon = true }: SyncNowRowProps) {
  const { icon, color } = SYNC_STATUS_DETAILS[useSyncState().status];
  const { queuedLabel, lastSyncLabel } = useQueueSummary();
  const { syncNow, isSyncing } = useSyncNow();
  return (
    <ListRow
      icon={hasIcon ? icon : undefined}
      iconColor={color}
      title={queuedLabel}
      subtitle={lastSyncLabel}
      trailing={<Button label="Sync now" variant="tinted" size="small" isLoading={isSyncing} onPress={syncNow} />}
    />
  );
}
