import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VisibleJob } from '../../domain/jobFilters';
import { formatJobNumber } from '../../domain/outbox/subject';
import type { ServiceItem } from '../../domain/types';
import { useCustomer, useMember } from '../../hooks/useStore';
import { MemberAvatar } from '../members/MemberAvatar';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon, type IconName } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { JobQuickActions } from './JobQuickActions';
import { JobSummary } from './JobSummary';
import { NoteExcerpt } from './NoteExcerpt';

interface DetailLineProps {
  icon: IconName;
  text: string;
  children?: ReactNode;
}

function DetailLine({ icon, text, children }: DetailLineProps) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.flexible}>
        {text}
      </Text>
      {children}
    </View>
  );
}

function ItemProgress({ items }: { items: readonly ServiceItem[] }) {
  if (items.length === 0) return null;
  const doneCount = items.filter(({ done }) => done).length;
  return (
    <>
      <ProgressBar label="Items done" fraction={doneCount / items.length} width={36} />
      <Text variant="detail" color="textSecondary">
        {doneCount}/{items.length}
      </Text>
    </>
  );
}

interface JobCardProps extends VisibleJob {
  hasDayHeading: boolean;
  noteExcerpt: string | undefined;
}

export const JobCard = memo(function JobCard({ job, event, hasDayHeading, noteExcerpt }: JobCardProps) {
  const navigation = useNavigation();
  const customer = useCustomer(job.customerId);
  const mechanic = useMember(job.assignedMechanicId);

  return (
    <Card isPadded={false} role="group" aria-label={`${formatJobNumber(job.number)} ${customer?.name ?? ''}`}>
      <Pressable onPress={() => navigation.navigate('JobDetail', { jobId: job.id })} style={styles.body}>
        <JobSummary job={job} event={event} hasDayHeading={hasDayHeading} />
        {job.bike !== '' && <DetailLine icon="bicycle-outline" text={job.bike} />}
        <DetailLine icon="location-outline" text={job.address || 'No address'}>
          <ItemProgress items={job.serviceItems} />
          {mechanic && <MemberAvatar userId={mechanic.userId} name={mechanic.displayName} size={26} />}
        </DetailLine>
        {noteExcerpt ? <NoteExcerpt text={noteExcerpt} /> : null}
      </Pressable>
      <Divider />
      <JobQuickActions job={job} phone={customer?.phone} />
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 22 },
  flexible: { flex: 1 },
});
