import { StyleSheet, View } from 'react-native';

import { useQueueSummary } from '../../hooks/useQueueSummary';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useSyncState } from '../../hooks/useSyncState';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { SYNC_STATUS_DETAILS } from './syncStatusDetails';

export function SyncSummaryCard() {
  const { icon, color, title, message } = SYNC_STATUS_DETAILS[useSyncState().status];
  const { queuedLabel, lastSyncLabel } = useQueueSummary();
  const { syncNow, isSyncing } = useSyncNow();

  return (
    <ListGroup>
      <View style={styles.status}>
        <IconTile icon={icon} color={color} size={46} />
        <View style={styles.labels}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="detail" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      <ListRow
        title={queuedLabel}
        subtitle={lastSyncLabel}
        trailing={<Button label="Sync now" variant="tinted" size="small" isLoading={isSyncing} onPress={syncNow} />}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  labels: { flex: 1 },
});
