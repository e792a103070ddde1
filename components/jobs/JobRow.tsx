import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../contexts/SessionContext';
import { formatRelativeDay, formatTime } from '../../domain/dateFormat';
import { formatEvent } from '../../domain/jobEventFormat';
import { listJobEvents } from '../../domain/jobFilters';
import { formatJobNumber } from '../../domain/outbox/subject';
import type { Job } from '../../domain/types';
import { useCustomer, useMember } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { PendingIcon } from '../sync/PendingIcon';
import { Avatar } from '../ui/Avatar';
import { Pressable } from '../ui/Pressable';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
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
  const details = [formatJobNumber(job.number), formatJobDate(job, hasDayHeading, today), !hasBikeTitle && job.bike];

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
        <Text weight="semibold" numberOfLines={1} style={styles.text}>
          {hasBikeTitle ? job.bike : customer?.name}
        </Text>
        <PendingIcon entityId={job.id} />
        <StatusPill status={job.status} />
      </View>
      <View style={styles.row}>
        <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.text}>
          {details.filter(Boolean).join(' · ')}
        </Text>
        {mechanic && <Avatar name={mechanic.displayName} size={24} />}
      </View>
      {noteExcerpt ? <NoteExcerpt text={noteExcerpt} /> : null}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
