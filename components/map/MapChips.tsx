import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { DATE_RANGES, SCOPE_LABELS } from '../../domain/jobFilters';
import { listMechanicOptions } from '../../domain/mechanicOptions';
import { formatCount } from '../../domain/text';
import type { MapContent } from '../../hooks/useMapContent';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveMembers, selectUserId } from '../../store/selectors';
import { selectJobFilters } from '../../store/slices/filters';
import { JobFilterBar } from '../jobs/JobFilterBar';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { createThemedStyles, radii, spacing } from '../ui/theme';

/** Returns "Today · All", or names each filter that narrows the range: "Today · Customer · Me". */
function useFilterSummary(): string {
  const { range, scope, mechanicIds } = useAppSelector(selectJobFilters);
  const mechanicNames = listMechanicOptions(useAppSelector(selectActiveMembers), useAppSelector(selectUserId))
    .filter(({ id }) => mechanicIds.includes(id))
    .map(({ label }) => label)
    .join(', ');
  const scopeLabel = scope === 'all' && mechanicNames ? '' : SCOPE_LABELS[scope];
  return [DATE_RANGES[range].label, scopeLabel, mechanicNames].filter(Boolean).join(' · ');
}

interface MapChipsProps {
  content: MapContent;
}

export function MapChips({ content: { jobs, unpinnedCount, userLocation, list, setListKind } }: MapChipsProps) {
  const styles = useStyles();
  const filterSummary = useFilterSummary();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const closeFilterSheet = () => setIsFilterSheetOpen(false);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="options-outline"
          label={filterSummary}
          aria-label={`Filters: ${filterSummary}`}
          onPress={() => setIsFilterSheetOpen(true)}
        />
        <View style={styles.opaqueBackground}>
          <Chip
            icon="compass-outline"
            label="Nearby"
            isSelected={list?.kind === 'nearby'}
            disabled={userLocation.status !== 'located'}
            onPress={() => setListKind(list?.kind === 'nearby' ? null : 'nearby')}
          />
        </View>
        {unpinnedCount > 0 && (
          <Chip
            label={`${unpinnedCount} not on map`}
            color="warning"
            aria-expanded={list?.kind === 'unpinned'}
            onPress={() => setListKind(list?.kind === 'unpinned' ? null : 'unpinned')}
          />
        )}
      </ScrollView>
      {isFilterSheetOpen && (
        <Sheet title="Filters" subtitle="These also apply to the Jobs tab." onClose={closeFilterSheet}>
          <JobFilterBar />
          <Button label={`Show ${formatCount(jobs.length, 'job')}`} onPress={closeFilterSheet} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 10 },
  // A selected or disabled chip is translucent, and the map must not show through it.
  opaqueBackground: { borderRadius: radii.full, backgroundColor: colors.surface },
}));
