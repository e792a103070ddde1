import { StyleSheet, View } from 'react-native';

import { useSyncState } from '../../hooks/useSyncState';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { SyncNowRow } from './SyncNowRow';
import { SYNC_STATUS_DETAILS } from './syncStatusDetails';

export function SyncSummaryCard() {
  const { icon, color, title, message } = SYNC_STATUS_DETAILS[useSyncState().status];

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
      <SyncNowRow hasIcon={false} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  labels: { flex: 1 },
});
