import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../contexts/SessionContext';
import { formatRelativeDay, formatTime } from '../../domain/dateFormat';
import { formatEvent } from '../../domain/jobEventFormat';
import { listJobEvents } from '../../domain/jobFilters';
import { formatJobNumber } from '../../domain/outbox/subject';
import { STATUS_LABELS } from '../../domain/status';
import type { Job } from '../../domain/types';
import { useCustomer, useMember } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { MemberAvatar } from '../members/MemberAvatar';
import { PendingIcon } from '../sync/PendingIcon';
import { IconTile } from '../ui/IconTile';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { spacing, STATUS_APPEARANCE } from '../ui/theme';
import { NoteExcerpt } from './NoteExcerpt';

interface JobRowProps {
  job: Job;
  /** `bike` suits a list of one customer's jobs. */
  titleField?: 'customer' | 'bike';
  /** True under a heading that already names the day on which the job was finished. */
  hasDayHeading?: boolean;
  noteExcerpt?: string;
}

function formatJobDate(job: Job, hasDayHeading: boolean, now: Date): string {
  if (job.completedAt === null) return formatEvent(listJobEvents(job)[0] ?? null, now);
  return hasDayHeading ? formatTime(job.completedAt) : formatRelativeDay(job.completedAt, now);
}

/** A row for a Card or ListGroup that opens Job Detail. */
export const JobRow = memo(function JobRow({
  job,
  titleField = 'customer',
  hasDayHeading = false,
  noteExcerpt,
}: JobRowProps) {
  const navigation = useNavigation();
  const { sync } = useSession();
  const today = useToday();
  const customer = useCustomer(job.customerId);
  const mechanic = useMember(job.assignedMechanicId);
  const hasBikeTitle = titleField === 'bike' && job.bike !== '';
  const { icon, color } = STATUS_APPEARANCE[job.status];
  const details = [formatJobDate(job, hasDayHeading, today), !hasBikeTitle && job.bike];

  function openJob() {
    // A second tap during the transition would push the screen twice.
    if (!navigation.isFocused()) return;
    // The job is in memory even when storing it fails, and the server still has it.
    if (job.completedAt !== null && job.number !== null) sync.cacheJob(job).catch(() => {});
    // `navigate` would replace the Job Detail screen that lists this row as service history.
    navigation.dispatch(StackActions.push('JobDetail', { jobId: job.id }));
  }

  return (
    <Pressable onPress={openJob} style={styles.container}>
      <View style={styles.row}>
        <IconTile icon={icon} color={color} />
        <View style={styles.labels}>
          <View style={styles.titleRow}>
            <Text weight="semibold" numberOfLines={1} style={styles.title}>
              {hasBikeTitle ? job.bike : customer?.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatJobNumber(job.number)}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={titleField === 'bike' ? 2 : 1}>
            <Text variant="caption" weight="semibold" color={color}>
              {STATUS_LABELS[job.status]}
            </Text>
            {` · ${details.filter(Boolean).join(' · ')}`}
          </Text>
        </View>
        <PendingIcon entityId={job.id} />
        {mechanic && <MemberAvatar userId={mechanic.userId} name={mechanic.displayName} size={26} />}
      </View>
      {noteExcerpt ? <NoteExcerpt text={noteExcerpt} /> : null}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  title: { flexShrink: 1 },
});
