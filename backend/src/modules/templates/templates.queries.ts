import { and, eq } from 'drizzle-orm';

import { matchAnyId } from '../../core/bulkWrite.js';
import type { Queryable } from '../../core/database.js';
import { templates } from './templates.tables.js';
import type { Template } from './templates.validation.js';

/** Returns all of the organization's templates, or those among `templateIds`. */
export async function listTemplates(database: Queryable, orgId: string, templateIds?: string[]): Promise<Template[]> {
  if (templateIds?.length === 0) return [];
  return database
    .select()
    .from(templates)
    .where(and(eq(templates.orgId, orgId), templateIds && matchAnyId(templates.id, templateIds)))
    .orderBy(templates.name, templates.id);
}
