import { z } from 'zod';

import { LIMITS } from '../../constants/rules.generated';
import { createNameSchema, createTextSchema, emailSchema, phoneSchema } from '../fieldSchemas';
import type { ChangeOf } from '../outbox/entries';
import type { Customer } from '../types';

export const DELETED_CUSTOMER_MESSAGE = 'Someone deleted this customer. Saving adds them again.';
export const CUSTOMER_LIMIT_MESSAGE = `The limit of ${LIMITS.MAX_CUSTOMERS.toLocaleString()} customers is reached. Use an existing customer, or delete one first.`;

const pinnedAddressSchema = z.object({ address: z.string(), lat: z.number().nullable(), lng: z.number().nullable() });

/** An address with its pin. Null coordinates mean that it is saved without one. */
export type PinnedAddress = z.infer<typeof pinnedAddressSchema>;

/** The job form extends this one, so both use the same field components. */
export const customerFormSchema = z.object({
  contact: z.object({ name: createNameSchema('Enter the customer’s name.'), phone: phoneSchema, email: emailSchema }),
  address: createTextSchema(LIMITS.MAX_ADDRESS_LENGTH),
  /** The last address whose pin is known. It applies only while `address` has the same text. */
  pinnedAddress: pinnedAddressSchema.nullable(),
});

export type CustomerFormInput = z.input<typeof customerFormSchema>;
export type CustomerFormValues = z.output<typeof customerFormSchema>;

export const pickPinnedAddress = ({ address, lat, lng }: PinnedAddress): PinnedAddress => ({ address, lat, lng });

export function getContactInput(customer: Customer | undefined): CustomerFormInput['contact'] {
  return { name: customer?.name ?? '', phone: customer?.phone ?? '', email: customer?.email ?? '' };
}

export function getCustomerFormInput(customer: Customer | undefined): CustomerFormInput {
  return {
    contact: getContactInput(customer),
    address: customer?.address ?? '',
    pinnedAddress: customer ? pickPinnedAddress(customer) : null,
  };
}

/** Returns `address` with its pin, or null when it is new or changed and must be geocoded. */
export function getKnownPin(address: string, pinnedAddress: PinnedAddress | null): PinnedAddress | null {
  if (address === pinnedAddress?.address) return pinnedAddress;
  return address === '' ? { address, lat: null, lng: null } : null;
}

export function buildCustomerCreate(
  customerId: string,
  contact: CustomerFormValues['contact'],
  location: PinnedAddress,
): ChangeOf<'customer.create'> {
  return { op: 'customer.create', payload: { customerId, ...contact, ...location } };
}
