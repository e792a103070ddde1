import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { spacing } from '../../components/ui/theme';
import { useBottomClearance } from '../../components/ui/useBottomClearance';
import { ReassignSheet } from '../../components/workload/ReassignSheet';
import { WorkloadJobCard } from '../../components/workload/WorkloadJobCard';
import { formatRelativeDay } from '../../domain/dateFormat';
import { listWorkloadJobs, UNASSIGNED_NAME } from '../../domain/workload';
import { useAppSelector, useMember } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectOpenJobs } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';

export function WorkloadJobsScreen({ navigation, route }: StackScreenProps<'WorkloadJobs'>) {
  const { userId, day } = route.params;
  const openJobs = useAppSelector(selectOpenJobs);
  const member = useMember(userId);
  const today = useToday();
  const paddingBottom = useBottomClearance();
  const [reassignedJobId, setReassignedJobId] = useState<string | null>(null);
  const items = useMemo(() => listWorkloadJobs(openJobs, userId, day), [openJobs, userId, day]);
  const reassignedJob = openJobs.find(({ id }) => id === reassignedJobId);

  const header = (
    <ScreenHeader
      eyebrow={day === undefined ? 'All open jobs' : formatRelativeDay(day, today)}
      title={member?.displayName ?? UNASSIGNED_NAME}
      onBack={navigation.goBack}
    />
  );

  return (
    <Screen header={header}>
      <FlatList
        data={items}
        keyExtractor={({ job }) => job.id}
        renderItem={({ item }) => <WorkloadJobCard {...item} onReassign={() => setReassignedJobId(item.job.id)} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done"
            title="No jobs here"
            message="Pick another day or mechanic to see their jobs."
          >
            <Button label="Back to workload" variant="secondary" onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
      {reassignedJob && <ReassignSheet job={reassignedJob} onClose={() => setReassignedJobId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
});
