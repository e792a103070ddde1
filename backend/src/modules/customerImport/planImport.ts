import type { CustomerFields } from '../customers/customers.validation.js';
import type { ImportReport } from './customerImport.validation.js';
import { CustomerIndex } from './customerIndex.js';
import type { ParsedRow } from './parseCustomerRow.js';

export interface ImportPlan extends Pick<ImportReport, 'duplicates' | 'problems' | 'omittedValues'> {
  newCustomers: CustomerFields[];
}

const CONTACT_FIELDS = ['phone', 'email', 'address'] as const;

/** Classifies each row as a new customer, a duplicate or a problem. An import never changes a stored customer. */
export function planImport(rows: ParsedRow[], storedCustomers: CustomerFields[]): ImportPlan {
  const index = new CustomerIndex();
  for (const customer of storedCustomers) index.addCustomer(customer);

  const plan: ImportPlan = { newCustomers: [], duplicates: [], problems: [], omittedValues: [] };
  for (const row of rows) {
    if ('problem' in row) {
      plan.problems.push(row.problem);
      continue;
    }
    const { rowNumber, fields, omittedValues } = row;
    plan.omittedValues.push(...omittedValues);
    const match = index.findMatch(fields);
    if (!match) {
      plan.newCustomers.push(fields);
      index.addCustomer(fields);
      continue;
    }
    plan.duplicates.push({ rowNumber, name: fields.name });
    for (const field of CONTACT_FIELDS) {
      const value = fields[field];
      if (value && !match[field]) plan.omittedValues.push({ rowNumber, field, value });
    }
  }
  return plan;
}
