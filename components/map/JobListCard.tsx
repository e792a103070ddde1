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
  /** Stays in view below the list. */
  footer?: ReactNode;
  onSelectJob: (job: Job) => void;
  onClose?: () => void;
}

export function JobListCard({ title, subtitle, items, footer, onSelectJob, onClose }: JobListCardProps) {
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
  footer: { padding: spacing.sm },
});
