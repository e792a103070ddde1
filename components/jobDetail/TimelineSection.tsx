import { View } from 'react-native';

import { formatDateTime } from '../../domain/dateFormat';
import { isFinishedStatus, STATUS_LABELS } from '../../domain/status';
import type { Job, JobStatus, StatusEvent } from '../../domain/types';
import { useMemberName } from '../../hooks/useMemberName';
import { useToday } from '../../hooks/useToday';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { createThemedStyles, spacing, STATUS_APPEARANCE } from '../ui/theme';

interface TimelineRowProps {
  status: JobStatus;
  title: string;
  caption: string;
  isSuperseded?: boolean;
  isLast?: boolean;
}

function TimelineRow({ status, title, caption, isSuperseded = false, isLast = false }: TimelineRowProps) {
  const styles = useStyles();
  const { icon, color } = STATUS_APPEARANCE[status];
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.track}>
        <IconTile icon={icon} color={isSuperseded ? 'textSecondary' : color} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.labels, !isLast && styles.spaced]}>
        <Text weight="medium" color={isSuperseded ? 'textSecondary' : 'text'} style={isSuperseded && styles.superseded}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        {isSuperseded && (
          <Text variant="caption" color="warning">
            Not applied: the status had already changed.
          </Text>
        )}
      </View>
    </View>
  );
}

function EventRow({ event, today }: { event: StatusEvent; today: Date }) {
  const memberName = useMemberName(event.byUserId);
  return (
    <TimelineRow
      status={event.to}
      title={isFinishedStatus(event.from) ? 'Reopened' : STATUS_LABELS[event.to]}
      caption={`${memberName} · ${formatDateTime(event.at, today)}`}
      isSuperseded={event.superseded}
    />
  );
}

interface TimelineSectionProps {
  job: Job;
}

/** Every status event, newest first, ending with the creation of the job. */
export function TimelineSection({ job }: TimelineSectionProps) {
  const today = useToday();
  return (
    <>
      <SectionLabel title="Timeline" />
      <Card role="list" aria-label="Timeline">
        {[...job.statusEvents].reverse().map((event) => (
          <EventRow key={event.id} event={event} today={today} />
        ))}
        <TimelineRow
          status="booked"
          title={STATUS_LABELS.booked}
          caption={formatDateTime(job.createdAt, today)}
          isLast
        />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.elevated },
  labels: { flex: 1 },
  spaced: { paddingBottom: spacing.lg },
  superseded: { textDecorationLine: 'line-through' },
}));
