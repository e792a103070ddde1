import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { CustomerFormInput } from '../../domain/booking/customerForm';
import { findCustomerByPhone } from '../../domain/booking/customerSearch';
import type { Customer } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectCustomers } from '../../store/selectors';
import { Banner } from '../ui/Banner';
import { FormTextField } from '../ui/FormTextField';

interface KnownPhoneAction {
  label: string;
  onPress: (customer: Customer) => void;
}

function KnownPhoneBanner({ label, onPress }: KnownPhoneAction) {
  const phone = useWatch<CustomerFormInput, 'contact.phone'>({ name: 'contact.phone' });
  const customers = useAppSelector(selectCustomers);
  const customer = useMemo(() => customers && findCustomerByPhone(customers, phone), [customers, phone]);
  if (!customer) return null;
  return (
    <Banner
      variant="warning"
      message={`${customer.name} already has this number.`}
      action={{ label, onPress: () => onPress(customer) }}
    />
  );
}

interface ContactFieldsProps {
  /** For a new customer: the button that is offered when the typed number belongs to an existing one. */
  knownPhoneAction?: KnownPhoneAction;
}

export function ContactFields({ knownPhoneAction }: ContactFieldsProps) {
  const { control } = useFormContext<CustomerFormInput>();
  return (
    <>
      <FormTextField control={control} name="contact.phone" label="Phone" placeholder="Optional" inputMode="tel" />
      {knownPhoneAction && <KnownPhoneBanner {...knownPhoneAction} />}
      <FormTextField
        control={control}
        name="contact.email"
        label="Email"
        placeholder="Optional"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
