import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sortByFirstEvent } from '../../domain/jobFilters';
import { getLocationKey, groupByLocation, splitByPin } from '../../domain/map/jobLocations';
import type { MapContent } from '../../hooks/useMapContent';
import { useMapSelection } from '../../hooks/useMapSelection';
import { useServiceArea } from '../../hooks/useServiceArea';
import { useAppSelector } from '../../hooks/useStore';
import { selectCustomers } from '../../store/selectors';
import { selectJobFilters } from '../../store/slices/filters';
import { Banner } from '../ui/Banner';
import { radii, sizes, spacing } from '../ui/theme';
import { useTabBarClearance } from '../ui/useBottomClearance';
import { JobCallout } from './JobCallout';
import { buildJobMarker, buildUserMarker } from './jobMarkers';
import { LocationBanner } from './LocationBanner';
import { MapCanvas } from './MapCanvas';
import { MapChips } from './MapChips';
import { MapControls } from './MapControls';
import { MapListCard } from './MapListCard';

/** The map extends under the round corners of the header, and under the chips. */
const TOP_PADDING = radii.header + sizes.touchTarget;
const LIST_HEIGHT_FRACTION = 0.37;

interface JobMapProps {
  content: MapContent;
  /** Each new object opens the map on its job. */
  jobRequest: { jobId: string } | undefined;
}

export function JobMap({ content, jobRequest }: JobMapProps) {
  const { jobs, pinnedJobs, userLocation, list, setListKind } = content;
  const customers = useAppSelector(selectCustomers);
  const filters = useAppSelector(selectJobFilters);
  const serviceArea = useServiceArea();
  const isFocused = useIsFocused();
  const tabBarClearance = useTabBarClearance();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [panelHeight, setPanelHeight] = useState<number>(sizes.touchTarget);

  const route = list?.kind === 'route' ? list.route : undefined;
  const markedJobs = route?.stops ?? pinnedJobs;
  const markedLocations = markedJobs.map(({ coordinates }) => coordinates);
  const origin = userLocation.coordinates;
  const isUserInOverview = origin !== undefined && (list !== null || markedJobs.length === 0);
  const locations = isUserInOverview ? [origin, ...markedLocations] : markedLocations;
  const overviewLocations = locations.length > 0 ? locations : serviceArea;

  const { selectedJob, focus, selectJob, clearSelection, fitLocations } = useMapSelection({
    overviewLocations,
    // The user's coordinates are left out, so that the map stays still while they move.
    overviewKey: [isFocused, isUserInOverview, ...markedLocations.map(getLocationKey)].join(' '),
    resetKey: JSON.stringify([filters, list?.kind]),
    jobRequest,
  });

  // The selected job has a marker even when the filters exclude it.
  const selectedItems = sortByFirstEvent(selectedJob ? [selectedJob] : []);
  const groups = groupByLocation([...markedJobs, ...splitByPin(selectedItems).pinned]);
  const selectedItem = [...markedJobs, ...jobs, ...selectedItems].find(({ job }) => job.id === selectedJob?.id);
  const selectedGroup = groups.find(({ items }) => items.some(({ job }) => job.id === selectedJob?.id));
  const markers = groups.map((group) =>
    buildJobMarker(group, { customers, isSelected: group === selectedGroup, onSelect: selectJob }),
  );
  if (origin) markers.push(buildUserMarker(origin));

  const controls = (
    <MapControls
      content={content}
      onShowOverview={() => fitLocations(overviewLocations)}
      onShowUser={(coordinates) => fitLocations([coordinates])}
    />
  );

  function renderPanel() {
    if (selectedItem) {
      return (
        <>
          {controls}
          <JobCallout
            job={selectedItem.job}
            event={selectedItem.event}
            markerJobs={selectedGroup?.items.map(({ job }) => job) ?? []}
            userCoordinates={origin}
            onSelectJob={selectJob}
          />
        </>
      );
    }
    if (list) {
      return (
        <View style={[styles.list, { maxHeight: windowHeight * LIST_HEIGHT_FRACTION * fontScale }]}>
          <MapListCard list={list} onSelectJob={selectJob} onClose={() => setListKind(null)} />
        </View>
      );
    }
    return (
      <>
        {controls}
        {jobs.length === 0 && (
          <Banner variant="info" message="No jobs in this range. Change the filters to see more." />
        )}
        <LocationBanner status={userLocation.status} />
      </>
    );
  }

  return (
    <View style={[styles.container, { paddingBottom: tabBarClearance }]}>
      {/* On Android, react-native-maps 1.27 restores the markers that were removed while its screen was hidden. */}
      {isFocused && (
        <MapCanvas
          focus={focus}
          markers={markers}
          path={route && locations}
          padding={{ top: TOP_PADDING, bottom: tabBarClearance + panelHeight }}
          onPress={clearSelection}
          style={styles.map}
        />
      )}
      <MapChips content={content} />
      <View style={styles.panel} onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}>
        {renderPanel()}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'space-between' },
  map: { position: 'absolute', top: -radii.header, right: 0, bottom: 0, left: 0 },
  list: { flexShrink: 1 },
  panel: { flexShrink: 1, gap: spacing.md, marginHorizontal: spacing.lg, pointerEvents: 'box-none' },
});
