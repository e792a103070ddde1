import { and, eq } from 'drizzle-orm';

import { matchAnyId } from '../../core/bulkWrite.js';
import type { Queryable } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import { customers } from './customers.tables.js';
import type { Customer } from './customers.validation.js';

/** Returns all of the organization's customers, or those among `customerIds`. */
export async function listCustomers(database: Queryable, orgId: string, customerIds?: string[]): Promise<Customer[]> {
  if (customerIds?.length === 0) return [];
  const { id, name, phone, email, address, lat, lng } = customers;
  return database
    .select({ id, orgId: customers.orgId, name, phone, email, address, lat, lng })
    .from(customers)
    .where(and(eq(customers.orgId, orgId), customerIds && matchAnyId(id, customerIds)))
    .orderBy(name, id);
}

export async function getCustomer(database: Queryable, orgId: string, customerId: string): Promise<Customer> {
  const [customer] = await listCustomers(database, orgId, [customerId]);
  if (!customer) throw new ApiError('CUSTOMER_NOT_FOUND', `customer ${customerId} does not exist`);
  return customer;
}
