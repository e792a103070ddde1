import { useDeferredValue, useMemo, useState } from 'react';

import { CustomerList } from '../../components/customers/CustomerList';
import { NoCustomers } from '../../components/customers/NoCustomers';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { searchCustomers } from '../../domain/booking/customerSearch';
import { formatCount } from '../../domain/text';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppSelector } from '../../hooks/useStore';
import { selectCustomerIndex } from '../../store/customerSelectors';
import { selectIsManager } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';

const NO_MATCHES = (
  <EmptyState icon="search" title="No customers found" message="Try part of a name, phone number, email or address." />
);

export function CustomersScreen({ navigation }: StackScreenProps<'Customers'>) {
  const index = useAppSelector(selectCustomerIndex);
  const organization = useOrganization();
  const isManager = useAppSelector(selectIsManager);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const entries = useMemo(() => searchCustomers(index, query), [index, query]);

  const header = (
    <ScreenHeader
      title="Customers"
      eyebrow={organization.name}
      onBack={navigation.goBack}
      actions={
        isManager && (
          <IconButton
            icon="add"
            label="New customer"
            variant="headerPrimary"
            onPress={() => navigation.navigate('CustomerEditor')}
          />
        )
      }
    >
      {index.length > 0 && (
        <SearchField
          label="Search customers"
          placeholder={`Search ${formatCount(index.length, 'customer')}`}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <CustomerList
        // Each search starts at the top of its results.
        key={query}
        entries={entries}
        title={query === '' ? undefined : formatCount(entries.length, 'match', 'matches')}
        emptyState={index.length === 0 ? <NoCustomers /> : NO_MATCHES}
      />
    </Screen>
  );
}
