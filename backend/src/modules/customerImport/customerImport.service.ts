import { randomUUID } from 'node:crypto';

import { insertRows } from '../../core/bulkWrite.js';
import type { Database, Queryable } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import { LIMITS } from '../../core/rules.js';
import type { Caller } from '../auth/tokens.service.js';
import { listCustomers } from '../customers/customers.queries.js';
import { customers } from '../customers/customers.tables.js';
import { removeTextPrefix } from '../exports/textPrefix.js';
import { insertConfirmedPins } from '../geocoding/pinUpdates.js';
import { type OrganizationWrite, requireManager, writeOrganization } from '../organizations/access.service.js';
import { detectMapping } from './columnDetection.js';
import {
  type ColumnMapping,
  type ImportOptions,
  type ImportReport,
  MAX_LISTED_ROWS,
  MAX_PREVIEW_ROWS,
} from './customerImport.validation.js';
import { listEncodingSamples } from './encodingSamples.js';
import { parseCustomerRow, type ParsedRow } from './parseCustomerRow.js';
import { type ImportPlan, planImport } from './planImport.js';
import { readSheet, type Sheet } from './readSheet.js';

const MAX_EXCERPT_LENGTH = 100;

const getExcerpt = (text: string) => text.slice(0, MAX_EXCERPT_LENGTH).toWellFormed();

const listExcerpts = <Entry extends { value: string }>(entries: Entry[]) =>
  entries.slice(0, MAX_LISTED_ROWS).map((entry) => ({ ...entry, value: getExcerpt(entry.value) }));

function describeColumns({ columns, dataRows }: Sheet): ImportReport['columns'] {
  return columns.map(({ index, header }) => {
    const sample = dataRows.find((row) => row.cells[index])?.cells[index] ?? '';
    return { index, header: getExcerpt(header), sample: getExcerpt(removeTextPrefix(sample)) };
  });
}

function requireMappedColumns(mapping: ColumnMapping, columnCount: number): void {
  for (const [fieldName, indexes] of Object.entries(mapping)) {
    const invalidIndex = indexes.find((index) => index >= columnCount);
    if (invalidIndex === undefined) continue;
    const field = `mapping.${fieldName}`;
    const message = `${field}: index ${invalidIndex} is out of range for ${columnCount} columns`;
    throw new ApiError('VALIDATION_FAILED', message, { field });
  }
}

async function loadPlan(database: Queryable, orgId: string, rows: ParsedRow[]): Promise<ImportPlan> {
  const storedCustomers = await listCustomers(database, orgId);
  const plan = planImport(rows, storedCustomers);
  const count = storedCustomers.length + plan.newCustomers.length;
  const limit = LIMITS.MAX_CUSTOMERS;
  if (count > limit) {
    const message = `customers count ${count} exceeds MAX_CUSTOMERS ${limit}`;
    throw new ApiError('LIMIT_EXCEEDED', message, { field: 'customers', limit });
  }
  return plan;
}

async function insertNewCustomers(write: OrganizationWrite, rows: ParsedRow[]): Promise<ImportPlan> {
  requireManager(write);
  const { transaction, orgId, logChange } = write;
  const plan = await loadPlan(transaction, orgId, rows);
  const newRows = plan.newCustomers.map((fields) => ({ id: randomUUID(), orgId, ...fields }));
  await insertRows(transaction, customers, newRows);
  await insertConfirmedPins(write, newRows);
  for (const { id } of newRows) logChange('customer', id);
  return plan;
}

export async function importCustomers(
  database: Database,
  caller: Caller,
  orgId: string,
  { file, dryRun = false, mapping: requestedMapping }: ImportOptions & { file: Buffer },
): Promise<ImportReport> {
  const sheet = readSheet(file);
  const mapping = requestedMapping ?? detectMapping(sheet.columns);
  requireMappedColumns(mapping, sheet.columns.length);
  if (mapping.name.length === 0 && !dryRun) {
    throw new ApiError('IMPORT_NAME_COLUMN_MISSING', 'no name column is detected or mapped', { field: 'mapping.name' });
  }

  const rows = sheet.dataRows.map((row) => parseCustomerRow(row, sheet, mapping));
  const { newCustomers, duplicates, problems, omittedValues } = dryRun
    ? await loadPlan(database, orgId, rows)
    : await writeOrganization(database, caller, orgId, (write) => insertNewCustomers(write, rows));

  return {
    dryRun,
    headerRowNumber: sheet.headerRowNumber,
    columns: describeColumns(sheet),
    mapping,
    preview: rows
      .filter((row) => 'fields' in row)
      .slice(0, MAX_PREVIEW_ROWS)
      .map(({ rowNumber, fields }) => ({ rowNumber, ...fields })),
    encodingSamples: listEncodingSamples(newCustomers),
    rowCount: rows.length,
    newCount: newCustomers.length,
    duplicateCount: duplicates.length,
    problemCount: problems.length,
    omittedValueCount: omittedValues.length,
    duplicates: duplicates.slice(0, MAX_LISTED_ROWS),
    problems: listExcerpts(problems),
    omittedValues: listExcerpts(omittedValues),
  };
}
