import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { sortByFirstEvent } from '../../domain/jobFilters';
import { useJobHistory } from '../../hooks/useJobHistory';
import { useAppSelector } from '../../hooks/useStore';
import { selectOpenJobs } from '../../store/selectors';
import { HistoryErrorBanner } from '../history/HistoryErrorBanner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { SkeletonList } from '../ui/SkeletonList';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { JobRow } from './JobRow';

const PAGE_SIZE = 5;

interface CustomerJobListProps {
  customerId: string;
  excludedJobId?: string;
}

/** One customer's open jobs, then their finished jobs, newest first. It belongs inside a scroll view, below a label. */
export function CustomerJobList({ customerId, excludedJobId }: CustomerJobListProps) {
  const filter = useMemo(() => ({ customerId }), [customerId]);
  const history = useJobHistory(filter, PAGE_SIZE);
  const openJobs = useAppSelector(selectOpenJobs).filter((job) => job.customerId === customerId);
  const jobs = [...sortByFirstEvent(openJobs).map(({ job }) => job), ...history.jobs].filter(
    ({ id }) => id !== excludedJobId,
  );

  if (jobs.length === 0 && history.isLoading) return <SkeletonList label="Loading jobs" variant="rows" count={1} />;
  if (jobs.length === 0 && !history.errorCode) {
    return (
      <Card>
        <Text color="textSecondary">
          {excludedJobId ? 'No other jobs for this customer.' : 'No jobs for this customer yet.'}
        </Text>
      </Card>
    );
  }

  return (
    <View style={styles.list}>
      {jobs.length > 0 && (
        <ListGroup>
          {jobs.map((job) => (
            <JobRow key={job.id} job={job} titleField="bike" />
          ))}
          {history.hasMore && (
            <Button label="Show older jobs" variant="plain" size="small" onPress={history.loadMore} />
          )}
        </ListGroup>
      )}
      <HistoryErrorBanner errorCode={history.errorCode} onRetry={history.retryPageRequest} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
