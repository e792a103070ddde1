import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../contexts/ServicesContext';
import { formatCount } from '../../domain/text';
import type { Customer } from '../../domain/types';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useAppSelector } from '../../hooks/useStore';
import { selectJobs } from '../../store/selectors';
import { showToast } from '../ui/Toast';

/** Counts the cached jobs. When the customer has only older ones, the server's refusal appears in Sync status. */
export function useDeleteCustomer(): (customer: Customer) => Promise<void> {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const jobs = useAppSelector(selectJobs);
  const confirmAction = useConfirmation();
  const saveChanges = useSaveChanges();

  return async ({ id, name }) => {
    const jobCount = jobs?.getAll().filter(({ customerId }) => customerId === id).length ?? 0;
    if (jobCount > 0) {
      await dialogs.showDialog({
        title: 'This customer cannot be deleted',
        message: `${name} has ${formatCount(jobCount, 'job')}. Delete their jobs first.`,
        buttons: [],
        cancelLabel: 'OK',
      });
      return;
    }

    const isConfirmed = await confirmAction({
      title: 'Delete this customer?',
      message: `${name} will be removed for everyone in the organization. This cannot be undone.`,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed || !(await saveChanges([{ op: 'customer.delete', payload: { customerId: id } }]))) return;
    showToast({ variant: 'success', message: 'Customer deleted' });
    navigation.goBack();
  };
}
