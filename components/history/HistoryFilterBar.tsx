import { useState } from 'react';

import { formatPeriod } from '../../domain/historyPeriod';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectMembers } from '../../store/selectors';
import { updateHistoryFilters } from '../../store/slices/filters';
import { ChipRow } from '../jobs/ChipRow';
import { MechanicChips } from '../jobs/MechanicChips';
import { Chip } from '../ui/Chip';
import { PeriodSheet } from './PeriodSheet';

export function HistoryFilterBar() {
  const dispatch = useAppDispatch();
  const filters = useAppSelector((state) => state.filters.history);
  // Removed members keep their finished jobs, so they have a chip here.
  const members = useAppSelector(selectMembers) ?? [];
  const today = useToday();
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);

  return (
    <>
      <ChipRow
        leading={
          <Chip
            prefix="Date"
            label={formatPeriod(filters.period, today)}
            trailingIcon="chevron-down"
            onPress={() => setIsPeriodSheetOpen(true)}
          />
        }
      >
        <MechanicChips
          members={members}
          selectedIds={filters.mechanicIds}
          onChange={(mechanicIds) => dispatch(updateHistoryFilters({ mechanicIds }))}
        />
      </ChipRow>
      {isPeriodSheetOpen && (
        <PeriodSheet
          selectedPeriod={filters.period}
          onSelect={(period) => dispatch(updateHistoryFilters({ period }))}
          onClose={() => setIsPeriodSheetOpen(false)}
        />
      )}
    </>
  );
}
