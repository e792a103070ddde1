import { randomUUID } from 'node:crypto';

import type { OperationInput } from './ApiClient';
import { type ApiUser, registerUser } from './apiUser';
import { buildJobOperations } from './jobOperations';
import {
  ADDRESS_ROWS,
  CUSTOMER_ROWS,
  type CustomerRow,
  ITEM_TITLES_BY_TEMPLATE,
  JOB_ROWS,
  SEED_ORGANIZATIONS,
  SEED_PASSWORD,
  SEED_USERS,
  type SeedOrganization,
} from './seedData';
import { uploadSeedPhotos } from './seedPhotos';

function getByField<Item>(items: Item[], field: keyof Item & string, value: string): Item {
  const match = items.find((item) => item[field] === value);
  if (!match) throw new Error(`the seed data has no record with ${field} "${value}"`);
  return match;
}

/** A customer whose address is not in addresses.csv has no pin. */
function buildCustomerOperation({ name, phone, email, address }: CustomerRow): OperationInput {
  const point = ADDRESS_ROWS.find(({ NUMBER, STREET, CITY }) => `${NUMBER} ${STREET}, ${CITY}` === address);
  const pin = point && { lat: Number(point.LAT), lng: Number(point.LON) };
  return {
    op: 'customer.create',
    payload: { customerId: randomUUID(), name, phone, email: email || null, address, ...pin },
  };
}

function buildTemplateOperation([name, itemTitles]: [string, string[]]): OperationInput {
  return { op: 'template.save', payload: { templateId: randomUUID(), name, itemTitles } };
}

async function seedOrganization({ name, managerName, mechanicNames }: SeedOrganization, users: ApiUser[]) {
  const getUser = (displayName: string) => getByField(users, 'displayName', displayName);
  const isOwnRow = (row: { organization: string }) => row.organization === name;

  const manager = getUser(managerName);
  const { id: orgId } = await manager.api.createOrganization(name);
  for (const mechanicName of mechanicNames) await manager.api.addMember(orgId, getUser(mechanicName).api, 'mechanic');
  await manager.api.applyOperations(orgId, [
    ...Object.entries(ITEM_TITLES_BY_TEMPLATE).map(buildTemplateOperation),
    ...CUSTOMER_ROWS.filter(isOwnRow).map(buildCustomerOperation),
  ]);

  const { customers } = await manager.api.getSnapshot(orgId);
  for (const row of JOB_ROWS.filter(isOwnRow)) {
    const customer = getByField(customers, 'name', row.customer);
    const mechanic = row.mechanic ? getUser(row.mechanic) : null;
    const { jobId, startedAt, createOperation, workOperations } = buildJobOperations(
      row,
      customer,
      mechanic?.id ?? null,
    );
    await manager.api.applyOperations(orgId, [createOperation]);
    await (mechanic ?? manager).api.applyOperations(orgId, workOperations);
    await uploadSeedPhotos((mechanic ?? manager).api, row, jobId, startedAt);
  }
}

/** Creates the test logins and their organizations through the public API. */
export async function seedBackend(apiUrl: string): Promise<void> {
  const users = await Promise.all(SEED_USERS.map((user) => registerUser(apiUrl, { ...user, password: SEED_PASSWORD })));
  for (const organization of SEED_ORGANIZATIONS) await seedOrganization(organization, users);
}
