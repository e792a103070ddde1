import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../domain/types';
import type { MapContent } from '../../hooks/useMapContent';
import { Button } from '../ui/Button';
import { spacing } from '../ui/theme';
import { useTabBarClearance } from '../ui/useBottomClearance';
import { JobListCard } from './JobListCard';
import { LocationBanner } from './LocationBanner';
import { MapChips } from './MapChips';
import { MapListCard } from './MapListCard';

const EXPLANATION = 'This app was set up without a map key, so jobs are shown as a list.';

interface MapFallbackProps {
  content: MapContent;
}

/** The Map tab of an app that was built without a map key. */
export function MapFallback({ content }: MapFallbackProps) {
  const { jobs, userLocation, list, setListKind } = content;
  const navigation = useNavigation();
  const paddingBottom = useTabBarClearance();
  const openJob = (job: Job) => navigation.navigate('JobDetail', { jobId: job.id });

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
