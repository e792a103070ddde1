import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, test } from 'vitest';

import { createTestOrganization } from '../../../tests/support/actors.js';
import { buildOperation, createSyncClient } from '../../../tests/support/operations.js';
import { startTestServer } from '../../../tests/support/testServer.js';

const server = await startTestServer();
afterAll(server.stop);

let client, templateId;
beforeEach(async () => {
  const { orgId, manager } = await createTestOrganization(server);
  client = createSyncClient(manager, orgId);
  templateId = randomUUID();
  await client.postOperations([buildSave()]);
});

const buildSave = (fields = {}) =>
  buildOperation('template.save', { templateId, name: 'Full service', itemTitles: ['Wash'], ...fields });
const readTemplates = async () => (await client.readFeed()).templates;

test('saving an existing template replaces it', async () => {
  const fields = { name: 'Tune-up', itemTitles: ['True 26" wheel, {rear}', 'NULL'] };

  await client.postOperations([buildSave(fields)]);

  expect(await readTemplates()).toMatchObject([{ id: templateId, ...fields }]);
});

test('a template can be saved again in the batch that deletes it', async () => {
  await client.postOperations([buildOperation('template.delete', { templateId }), buildSave({ name: 'Restored' })]);

  expect(await readTemplates()).toMatchObject([{ name: 'Restored' }]);
});

test('MAX_TEMPLATES rejects a new template and not an existing one', async () => {
  await client.postOperations(Array.from({ length: 199 }, () => buildSave({ templateId: randomUUID() })));

  const { body } = await client.postOperations([buildSave({ templateId: randomUUID() }), buildSave()]);

  expect(body.results).toMatchObject([{ code: 'LIMIT_EXCEEDED', limit: 200 }, { outcome: 'applied' }]);
});
