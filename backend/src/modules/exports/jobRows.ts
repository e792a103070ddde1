import { and, eq, gt } from 'drizzle-orm';

import { type Queryable, readConsistently } from '../../core/database.js';
import { listCustomers } from '../customers/customers.queries.js';
import type { Customer } from '../customers/customers.validation.js';
import { listJobsById } from '../jobs/jobs.queries.js';
import { jobs } from '../jobs/jobs.tables.js';
import type { Job } from '../jobs/jobs.validation.js';
import { listMembers } from '../members/members.queries.js';
import type { CsvRow } from './sendCsv.js';

const PAGE_SIZE = 200;

/** Excel's limit is 32,767 UTF-16 code units a cell. A longer cell shifts the rest of its row. */
const MAX_CELL_LENGTH = 32_000;
/** A code point is at most two code units. */
const CELL_CHUNK = new RegExp(`.{1,${MAX_CELL_LENGTH / 2}}`, 'gsu');

interface JobRecord {
  job: Job;
  customer: Customer;
  getMemberName(userId: string | null): string;
}

function defineColumns(timeZone: string): Record<string, (record: JobRecord) => CsvRow[number]> {
  // This locale writes "2026-05-01 09:30:00", which spreadsheets read as a date in every region.
  const timeFormat = new Intl.DateTimeFormat('sv-SE', { dateStyle: 'short', timeStyle: 'medium', timeZone });
  const formatTime = (time: string | null) => time && timeFormat.format(new Date(time));

  return {
    'Job number': ({ job }) => job.number,
    Status: ({ job }) => job.status,
    Customer: ({ customer }) => customer.name,
    Phone: ({ customer }) => customer.phone,
    Email: ({ customer }) => customer.email,
    Bike: ({ job }) => job.bike,
    Address: ({ job }) => job.address,
    Mechanic: ({ job, getMemberName }) => getMemberName(job.assignedMechanicId),
    Collection: ({ job }) => formatTime(job.collectionAt),
    'Drop-off': ({ job }) => formatTime(job.dropoffAt),
    Created: ({ job }) => formatTime(job.createdAt),
    Completed: ({ job }) => formatTime(job.completedAt),
    'Time zone': () => timeZone,
    Requirements: ({ job }) => job.requirements,
    Report: ({ job }) => job.report,
    Checklist: ({ job }) => job.serviceItems.map((item) => `[${item.done ? 'x' : ' '}] ${item.title}`).join('\n'),
    Notes: ({ job, getMemberName }) =>
      job.notes
        .map((note) => `${formatTime(note.createdAt)} ${getMemberName(note.authorId)} (${note.kind}): ${note.body}`)
        .join('\n'),
    'Status history': ({ job, getMemberName }) =>
      job.statusEvents
        .filter((event) => !event.superseded)
        .map((event) => `${formatTime(event.at)} ${getMemberName(event.byUserId)}: ${event.to}`)
        .join('\n'),
    Photos: ({ job }) =>
      job.media.map((photo) => `/jobs/${job.id}/media/${photo.id} ${photo.caption ?? ''}`.trim()).join('\n'),
    Latitude: ({ job }) => job.lat,
    Longitude: ({ job }) => job.lng,
    'Customer ID': ({ job }) => job.customerId,
    'Job ID': ({ job }) => job.id,
  };
}

async function loadPage(transaction: Queryable, orgId: string, afterNumber: number): Promise<JobRecord[]> {
  const idRows = await transaction
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.orgId, orgId), gt(jobs.number, afterNumber)))
    .orderBy(jobs.number)
    .limit(PAGE_SIZE);
  const jobIds = idRows.map((row) => row.id);
  const pageJobs = await listJobsById(transaction, orgId, jobIds);
  const customerIds = pageJobs.map((job) => job.customerId);
  const customers = await listCustomers(transaction, orgId, customerIds);
  const customersById = new Map(customers.map((customer) => [customer.id, customer]));
  const members = await listMembers(transaction, orgId);
  const getMemberName = (userId: string | null) =>
    members.find((member) => member.userId === userId)?.displayName ?? '';

  return pageJobs
    .sort((first, second) => first.number - second.number)
    .map((job) => ({ job, customer: customersById.get(job.customerId)!, getMemberName }));
}

/** Continues each cell over MAX_CELL_LENGTH in further rows, which repeat only the job number. */
function splitLongCells([jobNumber = null, ...cells]: CsvRow): CsvRow[] {
  const chunksByColumn = cells.map((cell) =>
    typeof cell === 'string' && cell.length > MAX_CELL_LENGTH ? cell.match(CELL_CHUNK)! : [cell],
  );
  const rowCount = Math.max(...chunksByColumn.map((chunks) => chunks.length));
  return Array.from({ length: rowCount }, (_, rowIndex) => [
    jobNumber,
    ...chunksByColumn.map((chunks) => chunks[rowIndex] ?? null),
  ]);
}

/** Each page has its own transaction, so a slow download holds no database connection. */
export async function* generateJobRows(database: Queryable, orgId: string, timeZone: string): AsyncGenerator<CsvRow> {
  const columns = defineColumns(timeZone);
  yield Object.keys(columns);

  let lastNumber = 0;
  let records: JobRecord[];
  do {
    records = await readConsistently(database, (transaction) => loadPage(transaction, orgId, lastNumber));
    for (const record of records) {
      yield* splitLongCells(Object.values(columns).map((getCell) => getCell(record)));
      lastNumber = record.job.number;
    }
  } while (records.length === PAGE_SIZE);
}
