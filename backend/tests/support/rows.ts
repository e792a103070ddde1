import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import { customers } from '../../src/modules/customers/customers.tables.js';
import { jobs } from '../../src/modules/jobs/jobs.tables.js';
import { organizations } from '../../src/modules/organizations/organizations.tables.js';
import type { TestServer } from './testServer.js';

/** Inserts a customer without logging a change, and returns its id. */
async function insertCustomer(server: TestServer, orgId: string, fields: Partial<typeof customers.$inferInsert> = {}) {
  const id = randomUUID();
  await server.context.database
    .insert(customers)
    .values({ id, orgId, name: 'Ida Berg', phone: '', address: '', ...fields });
  return id;
}

/** Inserts a job without logging a change, and returns its id. */
export async function insertJob(server: TestServer, orgId: string, fields: Partial<typeof jobs.$inferInsert> = {}) {
  const { database } = server.context;
  const [organization] = await database
    .update(organizations)
    .set({ lastJobNumber: sql`${organizations.lastJobNumber} + 1` })
    .where(eq(organizations.id, orgId))
    .returning();
  const id = randomUUID();
  await database.insert(jobs).values({
    id,
    orgId,
    number: organization!.lastJobNumber,
    customerId: fields.customerId ?? (await insertCustomer(server, orgId)),
    bike: '',
    address: '',
    status: 'booked',
    requirements: '',
    report: '',
    createdAt: new Date(),
    updatedAt: new Date(),
    version: 1,
    ...fields,
  });
  return id;
}
