import { fileSchema, readMultipartBody } from '../../core/multipart.js';
import { defineRoute } from '../../core/route.js';
import { organizationParamsSchema, parseInput } from '../../core/validation.js';
import { requireManager, requireMember } from '../organizations/access.service.js';
import { importCustomers } from './customerImport.service.js';
import { importOptionsSchema, importReportSchema } from './customerImport.validation.js';

export const customerImportRoutes = [
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/customers/import',
    tag: 'Import and export',
    summary: 'Import customers from a CSV file (managers)',
    description:
      'Adds all new customers in one transaction, or none after an error. Duplicates and problem rows are skipped ' +
      'and reported, and stored customers never change. A duplicate has the same name as another record, shares ' +
      'its phone, email or address, and differs in none of them.',
    authentication: 'token',
    params: organizationParamsSchema,
    query: importOptionsSchema.pick({ dryRun: true }),
    multipartBody: importOptionsSchema.extend({ file: fileSchema }),
    status: 200,
    result: importReportSchema,
    async handle({ context: { database }, caller, params: { orgId }, query, request, response }) {
      requireManager(await requireMember(database, caller, orgId));
      const { file, fields } = await readMultipartBody(request, response, 'MAX_IMPORT_BYTES');
      return importCustomers(database, caller, orgId, { file, ...query, ...parseInput(importOptionsSchema, fields) });
    },
  }),
];
