import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AddressField } from '../../components/customers/AddressField';
import { ContactFields } from '../../components/customers/ContactFields';
import { EditorLayout } from '../../components/customers/EditorLayout';
import { useSaveCustomer } from '../../components/customers/useSaveCustomer';
import { FormSection } from '../../components/ui/FormSection';
import { FormTextField } from '../../components/ui/FormTextField';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../components/ui/theme';
import { customerFormSchema, DELETED_CUSTOMER_MESSAGE, getCustomerFormInput } from '../../domain/booking/customerForm';
import type { Customer } from '../../domain/types';
import { useCustomer } from '../../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';

export function CustomerEditorScreen({ navigation, route: { params } }: StackScreenProps<'CustomerEditor'>) {
  const customer = useCustomer(params?.customerId ?? '');
  const [baseCustomer] = useState(customer);
  const form = useForm({
    resolver: zodResolver(customerFormSchema),
    defaultValues: getCustomerFormInput(baseCustomer),
  });
  const saveCustomer = useSaveCustomer(baseCustomer);
  const isNewCustomer = params === undefined;

  const openCustomer = ({ id }: Customer) => navigation.navigate('CustomerDetail', { customerId: id });

  return (
    <FormProvider {...form}>
      <EditorLayout
        title={isNewCustomer ? 'New customer' : 'Edit customer'}
        warning={isNewCustomer || customer ? undefined : DELETED_CUSTOMER_MESSAGE}
        saveLabel="Save customer"
        createsCustomer={!customer}
        onSave={saveCustomer}
      >
        <FormSection>
          <FormTextField
            control={form.control}
            name="contact.name"
            label="Name"
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus={isNewCustomer}
          />
          <ContactFields knownPhoneAction={isNewCustomer ? { label: 'Open', onPress: openCustomer } : undefined} />
        </FormSection>
        <FormSection>
          <AddressField />
        </FormSection>
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          New jobs start with this address. Jobs that are already booked keep their own.
        </Text>
      </EditorLayout>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg },
});
