import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { JobList } from '../../components/jobs/JobList';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsManager } from '../../store/selectors';
import { TabHeader } from './TabHeader';

export function JobsScreen() {
  const navigation = useNavigation();
  const isManager = useAppSelector(selectIsManager);
  const [search, setSearch] = useState('');

  const newJobButton = (
    <IconButton icon="add" label="New job" variant="headerPrimary" onPress={() => navigation.navigate('JobEditor')} />
  );
  const header = (
    <TabHeader title="Jobs" actions={isManager && newJobButton}>
      <SearchField
        label="Search jobs"
        placeholder="Job number, customer, address, notes"
        value={search}
        onChangeText={setSearch}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <JobList search={search.trim()} />
    </Screen>
  );
}
