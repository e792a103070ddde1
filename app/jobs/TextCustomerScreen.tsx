import { useState } from 'react';

import { CustomerTextForm } from '../../components/jobDetail/CustomerTextForm';
import { useCustomer, useJob } from '../../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';
import { MissingJobScreen } from './MissingJobScreen';

export function TextCustomerScreen({ navigation, route }: StackScreenProps<'TextCustomer'>) {
  const { jobId, customerId } = route.params;
  // The form keeps the job and customer that it opened with, so a deletion on another device loses no typed text.
  const [job] = useState(useJob(jobId));
  const [customer] = useState(useCustomer(customerId));
  if (!job || !customer) return <MissingJobScreen jobId={jobId} />;
  return <CustomerTextForm job={job} customer={customer} onLogged={navigation.goBack} />;
}
