import { StyleSheet } from 'react-native';

import { ContactCard } from '../../components/customers/ContactCard';
import { useDeleteCustomer } from '../../components/customers/useDeleteCustomer';
import { CustomerJobList } from '../../components/jobs/CustomerJobList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { spacing } from '../../components/ui/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppSelector, useCustomer } from '../../hooks/useStore';
import { selectIsManager } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';

export function CustomerDetailScreen({ navigation, route }: StackScreenProps<'CustomerDetail'>) {
  const { customerId } = route.params;
  const customer = useCustomer(customerId);
  const isManager = useAppSelector(selectIsManager);
  const [deleteCustomer] = useAsyncAction(useDeleteCustomer());

  if (!customer) {
    return (
      <ScrollScreen header={<ScreenHeader title="Customer" onBack={navigation.goBack} />}>
        <EmptyState icon="person-remove" title="This customer was deleted" message="They are no longer in your list.">
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollScreen>
    );
  }

  const openEditor = () => navigation.navigate('CustomerEditor', { customerId });
  const openJobEditor = () => navigation.navigate('JobEditor', { customerId });

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Customer"
          onBack={navigation.goBack}
          actions={
            isManager && <IconButton icon="pencil" label="Edit customer" variant="header" onPress={openEditor} />
          }
        />
      }
      actionBar={isManager && <Button label="New job" icon="add" onPress={openJobEditor} />}
    >
      <ContactCard customer={customer} />
      <SectionLabel title="Jobs" />
      <CustomerJobList customerId={customerId} />
      {isManager && (
        <Button
          label="Delete customer"
          icon="trash-outline"
          variant="danger"
          onPress={() => deleteCustomer(customer)}
          style={styles.deleteButton}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: spacing.md },
});
