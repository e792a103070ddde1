import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { VisibleJob } from '../../domain/jobFilters';
import { type Coordinates, formatDistance, getCoordinates, getDistanceMeters } from '../../domain/map/coordinates';
import type { Job } from '../../domain/types';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useJobActions } from '../../hooks/useJobActions';
import { JobSummary } from '../jobs/JobSummary';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

interface JobCalloutProps extends VisibleJob {
  /** Every job under the selected marker, including `job`. */
  markerJobs: readonly Job[];
  userCoordinates: Coordinates | undefined;
  onSelectJob: (job: Job) => void;
}

/** A card over the map, since Android draws a native callout as an image whose buttons do not work. */
export function JobCallout({ job, event, markerJobs, userCoordinates, onSelectJob }: JobCalloutProps) {
  const navigation = useNavigation();
  const { openDirections } = useJobActions();
  const unit = useDistanceUnit();
  const coordinates = getCoordinates(job);
  const distance =
    coordinates && userCoordinates && formatDistance(getDistanceMeters(userCoordinates, coordinates), unit);
  const index = markerJobs.findIndex(({ id }) => id === job.id);

  function selectAdjacentJob(offset: number) {
    onSelectJob(markerJobs.at((index + offset) % markerJobs.length) ?? job);
  }

  return (
    <Card role="region" aria-label="Selected job" aria-live="polite" isPadded={false} style={styles.card}>
      {markerJobs.length > 1 && (
        <>
          <View style={styles.pager}>
            <IconButton
              icon="chevron-back"
              label="Previous job"
              variant="plain"
              onPress={() => selectAdjacentJob(-1)}
            />
            <Text variant="detail" weight="medium" style={styles.pagerLabel}>
              Job {index + 1} of {markerJobs.length} at this address
            </Text>
            <IconButton icon="chevron-forward" label="Next job" variant="plain" onPress={() => selectAdjacentJob(1)} />
          </View>
          <Divider />
        </>
      )}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <JobSummary job={job} event={event} />
        <Text variant="detail" color="textSecondary" numberOfLines={3}>
          {job.address || 'No address'}
          {distance && ` · ${distance} away`}
        </Text>
        {!coordinates && (
          <Text variant="detail" color="warning">
            This job has no pin, so it is not on the map.
          </Text>
        )}
        <View style={styles.actions}>
          <Button
            label="Details"
            variant="secondary"
            style={styles.action}
            onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
          />
          {(coordinates !== null || job.address !== '') && (
            <Button label="Navigate" icon="navigate" style={styles.action} onPress={() => openDirections(job)} />
          )}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  pager: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  pagerLabel: { flex: 1, textAlign: 'center' },
  content: { padding: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  action: { flexGrow: 1, minWidth: '47%' },
});
