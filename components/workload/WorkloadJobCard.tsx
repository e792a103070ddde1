import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { VisibleJob } from '../../domain/jobFilters';
import { formatJobNumber } from '../../domain/outbox/subject';
import { formatCount } from '../../domain/text';
import { JobSummary } from '../jobs/JobSummary';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

interface WorkloadJobCardProps extends VisibleJob {
  onReassign: () => void;
}

export function WorkloadJobCard({ job, event, onReassign }: WorkloadJobCardProps) {
  const navigation = useNavigation();
  const jobNumber = formatJobNumber(job.number);
  const remainingCount = job.serviceItems.filter(({ done }) => !done).length;
  const details = [job.bike, remainingCount > 0 && `${formatCount(remainingCount, 'item')} to do`].filter(Boolean);
  const assignLabel = job.assignedMechanicId === null ? 'Assign' : 'Reassign';

  return (
    <Card>
      <JobSummary job={job} event={event} />
      {details.length > 0 && (
        <Text variant="detail" color="textSecondary" numberOfLines={2}>
          {details.join(' · ')}
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          label="Details"
          aria-label={`Details of job ${jobNumber}`}
          variant="secondary"
          size="small"
          style={styles.action}
          onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        />
        <Button
          label={assignLabel}
          aria-label={`${assignLabel} job ${jobNumber}`}
          icon="person-outline"
          variant="tinted"
          size="small"
          style={styles.action}
          onPress={onReassign}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  action: { flexGrow: 1, minWidth: '47%' },
});
