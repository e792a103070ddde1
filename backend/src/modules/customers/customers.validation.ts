import { z } from 'zod';

import {
  addressSchema,
  emailSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  phoneSchema,
} from '../../core/validation.js';

export const customerFieldsSchema = z.strictObject({
  name: nameSchema,
  phone: phoneSchema,
  email: emailSchema.nullable(),
  address: addressSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
});

/** Only `name` is required. An omitted field is empty. */
export const newCustomerSchema = customerFieldsSchema.partial().required({ name: true });

export const customerSchema = z
  .object({ id: idSchema, orgId: idSchema, ...customerFieldsSchema.shape })
  .meta({ id: 'Customer' });

export type Customer = z.infer<typeof customerSchema>;
export type CustomerFields = z.infer<typeof customerFieldsSchema>;
