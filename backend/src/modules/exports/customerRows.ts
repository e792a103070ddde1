import type { Queryable } from '../../core/database.js';
import { listCustomers } from '../customers/customers.queries.js';
import type { CsvRow } from './sendCsv.js';

export const CUSTOMER_EXPORT_HEADERS = ['Name', 'Phone', 'Email', 'Address', 'Latitude', 'Longitude', 'Customer ID'];

export async function* generateCustomerRows(database: Queryable, orgId: string): AsyncGenerator<CsvRow> {
  yield CUSTOMER_EXPORT_HEADERS;
  for (const { name, phone, email, address, lat, lng, id } of await listCustomers(database, orgId)) {
    yield [name, phone, email, address, lat, lng, id];
  }
}
