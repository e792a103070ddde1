import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { buildCustomerCreate, type CustomerFormValues } from '../../domain/booking/customerForm';
import { buildCustomerUpdate } from '../../domain/outbox/updates';
import type { Customer } from '../../domain/types';
import type { SaveHandler } from '../../hooks/useEditorSubmit';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { selectCustomer } from '../../store/selectors';
import { showToast } from '../ui/Toast';

/** Updates `baseCustomer`, or creates a customer when there is none or it was deleted meanwhile. */
export function useSaveCustomer(baseCustomer: Customer | undefined): SaveHandler<CustomerFormValues> {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { store } = useSession();
  const saveChanges = useSaveChanges();

  return async ({ contact }, location) => {
    if (baseCustomer && selectCustomer(store.getState(), baseCustomer.id)) {
      const changes = buildCustomerUpdate(baseCustomer, { ...contact, ...location });
      return changes.length === 0 || (await saveChanges(changes)) !== null;
    }

    const customerId = createId();
    if (!(await saveChanges([buildCustomerCreate(customerId, contact, location)]))) return false;
    showToast({
      variant: 'success',
      message: 'Customer added',
      action: { label: 'View', onPress: () => navigation.navigate('CustomerDetail', { customerId }) },
    });
    return true;
  };
}
