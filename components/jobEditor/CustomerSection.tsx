import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MAX_SUGGESTIONS, suggestCustomers } from '../../domain/booking/customerSearch';
import type { JobFormInput } from '../../domain/booking/jobForm';
import type { Customer } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectCustomers } from '../../store/selectors';
import { ContactFields } from '../customers/ContactFields';
import { CustomerRow } from '../customers/CustomerRow';
import { FormSection } from '../ui/FormSection';
import { FormTextField } from '../ui/FormTextField';
import { Icon } from '../ui/Icon';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { useCustomerSelection } from './useCustomerSelection';

/** One field serves both cases: its text is the search, and the name of a new customer when no match is chosen. */
function CustomerSearch({ onSelect }: { onSelect: (customer: Customer) => void }) {
  const { control, getValues } = useFormContext<JobFormInput>();
  const [name, phone, email] = useWatch({ control, name: ['contact.name', 'contact.phone', 'contact.email'] });
  const customers = useAppSelector(selectCustomers);
  const matches = useMemo(
    () => (customers ? suggestCustomers(customers, name, MAX_SUGGESTIONS + 1) : []),
    [customers, name],
  );

  return (
    <>
      <FormTextField
        control={control}
        name="contact.name"
        label="Customer"
        placeholder="Search, or type a new name"
        autoCapitalize="words"
        autoCorrect={false}
        // A customer who is deleted on another device must not take the focus from the field being typed in.
        autoFocus={getValues('customerId') === null}
      />
      {matches.length > 0 && (
        <View>
          {matches.slice(0, MAX_SUGGESTIONS).map((customer) => (
            <CustomerRow
              key={customer.id}
              customer={customer}
              trailing={<Icon name="arrow-forward-circle" size={24} color="primary" />}
              onPress={() => onSelect(customer)}
            />
          ))}
          {matches.length > MAX_SUGGESTIONS && (
            <Text variant="caption" color="textSecondary">
              More customers match. Keep typing.
            </Text>
          )}
        </View>
      )}
      {[name, phone, email].some(Boolean) && (
        <>
          <SectionLabel title={matches.length > 0 ? 'Or add as a new customer' : 'New customer'} style={styles.label} />
          <ContactFields knownPhoneAction={{ label: 'Use them', onPress: onSelect }} />
        </>
      )}
    </>
  );
}

interface CustomerSectionProps {
  /** Undefined until an existing customer is chosen. */
  customer: Customer | undefined;
  isNewJob: boolean;
}

export function CustomerSection({ customer, isNewJob }: CustomerSectionProps) {
  const { selectCustomer, clearCustomer } = useCustomerSelection(isNewJob);
  return (
    <FormSection>
      {customer ? (
        <CustomerRow
          customer={customer}
          label={`Change customer, ${customer.name}`}
          trailing={
            <Text variant="detail" weight="semibold" color="primary">
              Change
            </Text>
          }
          onPress={() => clearCustomer(customer)}
          style={styles.selectedRow}
        />
      ) : (
        <CustomerSearch onSelect={selectCustomer} />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 0 },
  selectedRow: { marginVertical: -spacing.sm },
});
