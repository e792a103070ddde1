import { z } from 'zod';

import { defineRoute } from '../../core/route.js';
import { organizationParamsSchema } from '../../core/validation.js';
import { requireManager, requireMember } from '../organizations/access.service.js';
import { generateCustomerRows } from './customerRows.js';
import { generateJobRows } from './jobRows.js';
import { sendCsv } from './sendCsv.js';

const CSV_RESPONSE = {
  description: 'CSV in UTF-8. Text that a spreadsheet would read as a formula or a number starts with an apostrophe.',
  content: { 'text/csv': { schema: z.string() } },
};

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const exportRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/customers/export',
    tag: 'Import and export',
    summary: 'Export all customers as CSV (managers)',
    authentication: 'token',
    params: organizationParamsSchema,
    status: 200,
    otherResponses: { 200: CSV_RESPONSE },
    async handle({ context: { database }, caller, params: { orgId }, response }) {
      requireManager(await requireMember(database, caller, orgId));
      await sendCsv(response, 'customers.csv', generateCustomerRows(database, orgId));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/jobs/export',
    tag: 'Import and export',
    summary: 'Export all jobs as CSV (managers)',
    description: 'One row a job. A cell over 32,000 characters continues in further rows with the same job number.',
    authentication: 'token',
    params: organizationParamsSchema,
    query: z.object({ timeZone: z.string().refine(isTimeZone, 'is not an IANA time zone').default('UTC') }),
    status: 200,
    otherResponses: { 200: CSV_RESPONSE },
    async handle({ context: { database }, caller, params: { orgId }, query, response }) {
      requireManager(await requireMember(database, caller, orgId));
      await sendCsv(response, 'jobs.csv', generateJobRows(database, orgId, query.timeZone));
    },
  }),
];
