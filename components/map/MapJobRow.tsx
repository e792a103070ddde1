import { StyleSheet, View } from 'react-native';

import { formatEvent, formatEventTime } from '../../domain/jobEventFormat';
import type { VisibleJob } from '../../domain/jobFilters';
import { formatDistance } from '../../domain/map/coordinates';
import type { ExclusionReason } from '../../domain/map/dayRoute';
import { STATUS_LABELS } from '../../domain/status';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useCustomer } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { spacing, STATUS_APPEARANCE } from '../ui/theme';
import { MarkerBadge } from './MarkerBadge';

const EXCLUSION_LABELS: Record<ExclusionReason, string> = {
  noPin: 'Left out: no pin',
  collected: 'Left out: already collected',
  laterDay: 'Left out: booked for a later day',
  unscheduled: 'Left out: no date',
};

export interface MapListItem extends VisibleJob {
  stopNumber?: number;
  distanceMeters?: number;
  exclusionReason?: ExclusionReason;
}

interface MapJobRowProps {
  item: MapListItem;
  onPress: () => void;
}

export function MapJobRow({ item, onPress }: MapJobRowProps) {
  const { job, event, stopNumber, distanceMeters, exclusionReason } = item;
  const customer = useCustomer(job.customerId);
  const today = useToday();
  const unit = useDistanceUnit();
  const distance = distanceMeters === undefined ? undefined : formatDistance(distanceMeters, unit);
  // The title of a route names its day.
  const eventText = event && stopNumber ? formatEventTime(event) : formatEvent(event, today);
  const address = job.address || 'No address';
  const exclusionLabel = exclusionReason && EXCLUSION_LABELS[exclusionReason];
  const labelParts = [
    stopNumber && `Stop ${stopNumber}`,
    exclusionLabel,
    customer?.name,
    STATUS_LABELS[job.status],
    eventText,
    address,
  ];

  return (
    <Pressable aria-label={[...labelParts, distance].filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <MarkerBadge {...STATUS_APPEARANCE[job.status]} text={stopNumber?.toString()} />
      <View style={styles.labels}>
        <View style={styles.titleRow}>
          <Text weight="semibold" numberOfLines={1} style={styles.name}>
            {customer?.name}
          </Text>
          {distance && (
            <Text variant="detail" weight="semibold" color="primary">
              {distance}
            </Text>
          )}
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={stopNumber ? 1 : 2}>
          {eventText} · {address}
        </Text>
        {exclusionLabel && (
          <Text variant="caption" weight="semibold" color={exclusionReason === 'noPin' ? 'warning' : 'textSecondary'}>
            {exclusionLabel}
          </Text>
        )}
      </View>
      {!distance && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1, paddingVertical: spacing.xs },
  name: { flex: 1 },
});
