import { StyleSheet } from 'react-native';

import type { OutboxEntry } from '../../domain/outbox/entries';
import { formatCount } from '../../domain/text';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { EntryDetails } from './EntryDetails';

interface QueuedEntryCardProps {
  entry: OutboxEntry;
}

export function QueuedEntryCard({ entry }: QueuedEntryCardProps) {
  return (
    <Card style={styles.card}>
      <EntryDetails entry={entry} variant="compact" />
      {entry.attempts > 0 && (
        <Text variant="caption" color="warning">
          Tried {formatCount(entry.attempts, 'time')}. It will be sent again shortly.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});
