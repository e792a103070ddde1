import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { searchAllHistory } from '../../store/slices/filters';
import { NoSearchMatches } from '../jobs/NoSearchMatches';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function EmptyHistory() {
  const dispatch = useAppDispatch();
  const { search, period, mechanicIds } = useAppSelector((state) => state.filters.history);

  if (period !== 'anyTime' || mechanicIds.length > 0) {
    return (
      <EmptyState icon="funnel" title="No finished jobs match" message="Try other dates or another mechanic.">
        <Button label="Clear filters" variant="secondary" onPress={() => dispatch(searchAllHistory(search))} />
      </EmptyState>
    );
  }
  if (search.trim() !== '') return <NoSearchMatches title="No finished jobs match" />;
  return (
    <EmptyState
      icon="time"
      title="No finished jobs yet"
      message="Jobs move here when they are delivered or cancelled."
    />
  );
}
