import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildSchedule, countJobsByMechanic, DATE_RANGES, type DateRange, SCOPE_LABELS } from '../../domain/jobFilters';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectActiveMembers, selectOpenJobs } from '../../store/selectors';
import { selectJobFilters, setMechanicIds, setRange, setScope } from '../../store/slices/filters';
import { Chip } from '../ui/Chip';
import { SegmentedControl } from '../ui/SegmentedControl';
import { spacing } from '../ui/theme';
import { ChipRow } from './ChipRow';
import { MechanicChips } from './MechanicChips';
import { ScopeSheet } from './ScopeSheet';

const RANGE_OPTIONS = Object.entries(DATE_RANGES).map(([range, { label }]) => ({ value: range as DateRange, label }));

/** The controls of the filters that the Jobs and Map tabs share. Its container supplies the horizontal padding. */
export function JobFilterBar() {
  const dispatch = useAppDispatch();
  const { range, scope, mechanicIds } = useAppSelector(selectJobFilters);
  const members = useAppSelector(selectActiveMembers);
  const openJobs = useAppSelector(selectOpenJobs);
  const today = useToday();
  const [isScopeSheetOpen, setIsScopeSheetOpen] = useState(false);
  const jobCounts = useMemo(
    () => countJobsByMechanic(buildSchedule(openJobs, { range, scope, mechanicIds: [] }, today).inRange),
    [openJobs, range, scope, today],
  );

  return (
    <View style={styles.bar}>
      <SegmentedControl
        label="Date range"
        options={RANGE_OPTIONS}
        value={range}
        onChange={(value) => dispatch(setRange(value))}
      />
      <ChipRow
        leading={
          <Chip
            prefix="Scope"
            label={SCOPE_LABELS[scope]}
            trailingIcon="chevron-down"
            onPress={() => setIsScopeSheetOpen(true)}
          />
        }
      >
        <MechanicChips
          members={members}
          selectedIds={mechanicIds}
          jobCounts={jobCounts}
          onChange={(ids) => dispatch(setMechanicIds(ids))}
        />
      </ChipRow>
      {isScopeSheetOpen && (
        <ScopeSheet
          selectedScope={scope}
          onSelect={(value) => dispatch(setScope(value))}
          onClose={() => setIsScopeSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
});
