import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sortByFirstEvent } from '../../domain/jobFilters';
import type { Job } from '../../domain/types';
import type { MapContent } from '../../hooks/useMapContent';
import { useAppSelector } from '../../hooks/useStore';
import { selectJobs } from '../../store/selectors';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { spacing } from '../ui/theme';
import { useTabBarClearance } from '../ui/useBottomClearance';
import { JobCallout } from './JobCallout';
import { JobListCard } from './JobListCard';
import { LocationBanner } from './LocationBanner';
import { MapChips } from './MapChips';
import { MapListCard } from './MapListCard';

const EXPLANATION = 'This app was set up without a map key, so jobs are shown as a list.';

interface MapFallbackProps {
  content: MapContent;
  /** Each new object shows its job in place of the list. */
  jobRequest: { jobId: string } | undefined;
}

/** The Map tab of an app that was built without a map key. */
export function MapFallback({ content, jobRequest }: MapFallbackProps) {
  const { jobs, userLocation, list, setListKind } = content;
  const navigation = useNavigation();
  const paddingBottom = useTabBarClearance();
  const openJob = (job: Job) => navigation.navigate('JobDetail', { jobId: job.id });
  const [dismissedRequest, setDismissedRequest] = useState<typeof jobRequest>();
  const requestedJob = useAppSelector((state) => jobRequest && selectJobs(state)?.get(jobRequest.jobId));
  const requestedItem =
    requestedJob && [...jobs, ...sortByFirstEvent([requestedJob])].find(({ job }) => job.id === requestedJob.id);

  if (requestedItem && jobRequest !== dismissedRequest) {
    return (
      <View style={[styles.content, { paddingTop: spacing.md, paddingBottom }]}>
        <Banner variant="info" message={EXPLANATION} />
        <JobCallout
          {...requestedItem}
          markerJobs={[requestedItem.job]}
          userCoordinates={userLocation.coordinates}
          onSelectJob={openJob}
        />
        <Button
          label="Show all jobs"
          icon="list"
          variant="secondary"
          size="small"
          onPress={() => setDismissedRequest(jobRequest)}
        />
      </View>
    );
  }

  const routeButton = jobs.length > 0 && userLocation.status === 'located' && (
    <Button label="Plan route" icon="trail-sign-outline" size="small" onPress={() => setListKind('route')} />
  );

  return (
    <>
      <MapChips content={content} />
      <View style={[styles.content, { paddingBottom }]}>
        <LocationBanner status={userLocation.status} />
        {list ? (
          <MapListCard list={list} onSelectJob={openJob} onClose={() => setListKind(null)} />
        ) : (
          <JobListCard
            title={jobs.length > 0 ? 'The map is not available' : 'No jobs in this range'}
            subtitle={EXPLANATION}
            items={jobs}
            footer={routeButton}
            onSelectJob={openJob}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.md },
});
