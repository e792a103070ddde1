import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { AddressField } from '../../components/customers/AddressField';
import { EditorLayout } from '../../components/customers/EditorLayout';
import { CustomerSection } from '../../components/jobEditor/CustomerSection';
import { ScheduleSection } from '../../components/jobEditor/ScheduleSection';
import { ServiceItemsSection } from '../../components/jobEditor/ServiceItemsSection';
import { useSaveJob } from '../../components/jobEditor/useSaveJob';
import { FormSection } from '../../components/ui/FormSection';
import { FormTextField } from '../../components/ui/FormTextField';
import { useSession } from '../../contexts/SessionContext';
import { DELETED_CUSTOMER_MESSAGE } from '../../domain/booking/customerForm';
import { getInitialJobForm, jobFormSchema } from '../../domain/booking/jobForm';
import { useAppSelector, useCustomer, useJob } from '../../hooks/useStore';
import { selectIsJobDeleted, selectWorkspace } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';

function getDeletionWarning(isJobDeleted: boolean, isCustomerDeleted: boolean): string | undefined {
  if (isJobDeleted) return 'Someone deleted this job. Saving books it again, as a new job.';
  return isCustomerDeleted ? DELETED_CUSTOMER_MESSAGE : undefined;
}

export function JobEditorScreen({ route: { params = {} } }: StackScreenProps<'JobEditor'>) {
  const { store } = useSession();
  const [{ baseJob, input }] = useState(() => getInitialJobForm(selectWorkspace(store.getState()), params));
  const form = useForm({ resolver: zodResolver(jobFormSchema), defaultValues: input });
  const saveJob = useSaveJob(baseJob);

  const customerId = useWatch({ control: form.control, name: 'customerId' });
  const customer = useCustomer(customerId ?? '');
  const job = useJob(params.jobId ?? '') ?? baseJob;
  const isJobDeleted = useAppSelector((state) => selectIsJobDeleted(state, params.jobId ?? ''));
  const isNewJob = params.jobId === undefined;

  return (
    <FormProvider {...form}>
      <EditorLayout
        title={isNewJob ? 'New job' : 'Edit job'}
        eyebrow={job?.number ? `Job #${job.number}` : undefined}
        warning={getDeletionWarning(isJobDeleted, customerId !== null && !customer)}
        saveLabel="Save job"
        createsCustomer={!customer}
        onSave={saveJob}
      >
        <CustomerSection customer={customer} isNewJob={isNewJob} />
        <FormSection>
          <FormTextField
            control={form.control}
            name="bike"
            label="Bike"
            placeholder="Make, model and colour"
            autoCorrect={false}
          />
          <AddressField />
        </FormSection>
        <ScheduleSection />
        <ServiceItemsSection />
        <FormSection>
          <FormTextField
            control={form.control}
            name="requirements"
            label="Requirements"
            placeholder="What did the customer ask for?"
            multiline
          />
        </FormSection>
      </EditorLayout>
    </FormProvider>
  );
}
