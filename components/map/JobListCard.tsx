import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Job } from '../../domain/types';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { MapJobRow, type MapListItem } from './MapJobRow';

export interface JobListCardProps {
  title: string;
  subtitle: ReactNode;
  items: readonly MapListItem[];
  /** Scrolls with the list, after its last item. */
  footnote?: string;
  /** Stays in view below the list. */
  footer?: ReactNode;
  onSelectJob: (job: Job) => void;
  onClose?: () => void;
}

export function JobListCard({ title, subtitle, items, footnote, footer, onSelectJob, onClose }: JobListCardProps) {
  return (
    <Card role="region" aria-label={title} isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        {onClose && <IconButton icon="close" label="Close list" variant="plain" onPress={onClose} />}
      </View>
      {items.length > 0 && <Divider />}
      <FlatList
        data={items}
        // A route lists a job once for each of its events.
        keyExtractor={({ job, event }) => `${job.id} ${event?.kind}`}
        renderItem={({ item }) => <MapJobRow item={item} onPress={() => onSelectJob(item.job)} />}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={
          footnote ? (
            <Text variant="caption" color="textSecondary" style={styles.footnote}>
              {footnote}
            </Text>
          ) : null
        }
      />
      {footer ? (
        <>
          <Divider />
          <View style={styles.footer}>{footer}</View>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  titles: { flex: 1, paddingVertical: 2 },
  footnote: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { padding: spacing.sm },
});
