import { HistoryList } from '../../components/history/HistoryList';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { updateHistoryFilters } from '../../store/slices/filters';
import { TabHeader } from './TabHeader';

export function HistoryScreen() {
  const dispatch = useAppDispatch();
  const search = useAppSelector((state) => state.filters.history.search);

  const header = (
    <TabHeader title="History">
      <SearchField
        label="Search finished jobs"
        placeholder="Job number, customer, address, notes"
        value={search}
        onChangeText={(text) => dispatch(updateHistoryFilters({ search: text }))}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <HistoryList />
    </Screen>
  );
}
