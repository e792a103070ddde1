import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { EMPTY_JOB_FORM, getCustomerPrefill, type JobFormInput } from '../../domain/booking/jobForm';
import type { Customer } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectJobs } from '../../store/selectors';

const AS_USER_EDIT = { shouldDirty: true };

/** Choosing a customer fills only empty fields. Clearing the choice takes back what came from that customer. */
export function useCustomerSelection(isNewJob: boolean) {
  const { clearErrors, getValues, setValue } = useFormContext<JobFormInput>();
  const jobs = useAppSelector(selectJobs);
  const getPrefill = (customer: Customer) => getCustomerPrefill(customer, jobs?.getAll() ?? []);

  function selectCustomer(customer: Customer) {
    const prefill = getPrefill(customer);
    Keyboard.dismiss();
    clearErrors('contact');
    setValue('customerId', prefill.customerId, AS_USER_EDIT);
    setValue('contact', prefill.contact, AS_USER_EDIT);
    if (getValues('bike').trim() === '') setValue('bike', prefill.bike, AS_USER_EDIT);
    if (getValues('address').trim() !== '') return;
    setValue('address', prefill.address, AS_USER_EDIT);
    // A pin that was placed for this job is kept for the same address.
    if (getValues('pinnedAddress')?.address !== prefill.address) {
      setValue('pinnedAddress', prefill.pinnedAddress, AS_USER_EDIT);
    }
  }

  function clearCustomer(customer: Customer) {
    const prefill = getPrefill(customer);
    setValue('customerId', null, AS_USER_EDIT);
    setValue('contact', EMPTY_JOB_FORM.contact, AS_USER_EDIT);
    // The bike of a saved job belongs to that job, whoever its customer is.
    if (isNewJob && getValues('bike') === prefill.bike) setValue('bike', '', AS_USER_EDIT);
    if (getValues('address') === prefill.address) setValue('address', '', AS_USER_EDIT);
  }

  return { selectCustomer, clearCustomer };
}
