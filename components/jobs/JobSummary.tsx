import { StyleSheet, View } from 'react-native';

import { formatEvent, formatEventTime, formatSecondaryEvent } from '../../domain/jobEventFormat';
import { listJobEvents, type VisibleJob } from '../../domain/jobFilters';
import { formatJobNumber } from '../../domain/outbox/subject';
import { useCustomer } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { PendingIcon } from '../sync/PendingIcon';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

interface JobSummaryProps extends VisibleJob {
  /** True under a heading that already names the day of `event`. */
  hasDayHeading?: boolean;
}

/** A job's events, status, customer and number. It contains no control. */
export function JobSummary({ job, event, hasDayHeading = false }: JobSummaryProps) {
  const today = useToday();
  const customer = useCustomer(job.customerId);
  const secondaryEvent = listJobEvents(job).find(({ kind }) => kind !== event?.kind);

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View style={styles.events}>
          <Text variant="detail" weight="semibold">
            {event && hasDayHeading ? formatEventTime(event) : formatEvent(event, today)}
          </Text>
          {event && secondaryEvent && (
            <Text variant="detail" color="textSecondary">
              {formatSecondaryEvent(secondaryEvent, event, today)}
            </Text>
          )}
        </View>
        <StatusPill status={job.status} />
      </View>
      <View style={styles.row}>
        <Text variant="cardTitle" numberOfLines={1} style={styles.name}>
          {customer?.name}
        </Text>
        <Text variant="detail" color="textSecondary" style={styles.number}>
          {formatJobNumber(job.number)}
        </Text>
        <PendingIcon entityId={job.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  events: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  number: { flexGrow: 1, flexShrink: 0 },
});
