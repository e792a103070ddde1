import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';

import { createTestOrganization } from '../../../tests/support/actors.js';
import { createSyncClient } from '../../../tests/support/operations.js';
import { startTestServer } from '../../../tests/support/testServer.js';
import { LIMITS } from '../../core/rules.js';
import { listCustomers } from '../customers/customers.queries.js';

const server = await startTestServer();
const { database } = server.context;
afterAll(server.stop);

const CSV = 'First name,Surname,Mobile\nIda,Berg,0123\nOmar,Haddad,0456\n';
const UNKNOWN_HEADERS_CSV = 'Sukunimi,Etunimi\nBerg,Ida\n';

async function createImportFixture() {
  const organization = await createTestOrganization(server);
  const { orgId, manager } = organization;
  return {
    ...organization,
    importFile: (content, fields = {}) =>
      manager.api
        .post(`/orgs/${orgId}/customers/import`)
        .field(fields)
        .attach('file', Buffer.from(content), 'list.csv'),
    listNames: async () => (await listCustomers(database, orgId)).map((customer) => customer.name),
  };
}

describe('import', () => {
  test('imported customers reach the change feed', async () => {
    const { importFile, manager, orgId } = await createImportFixture();
    const { readFeed } = createSyncClient(manager, orgId);
    const { cursor } = await readFeed();

    await importFile(CSV).expect(200);

    expect((await readFeed({ since: cursor })).customers).toMatchObject([
      { name: 'Ida Berg', phone: '0123' },
      { name: 'Omar Haddad', phone: '0456' },
    ]);
  });

  test('the report has an encoding sample from a row after the preview', async () => {
    const { importFile } = await createImportFixture();

    const { body } = await importFile(`Name\n${'Ida Berg\n'.repeat(50)}Łukasz Nowak\n`, { dryRun: true });

    expect(body.encodingSamples).toEqual(['Łukasz']);
  });

  test('importing a file twice adds nothing', async () => {
    const { importFile } = await createImportFixture();
    await importFile(CSV);

    const { body } = await importFile(CSV);

    expect(body).toMatchObject({ newCount: 0, duplicateCount: 2 });
  });

  test('concurrent imports of a file add each customer once', async () => {
    const { importFile, listNames } = await createImportFixture();

    await Promise.all(Array.from({ length: 5 }, () => importFile(CSV).expect(200)));

    expect(await listNames()).toEqual(['Ida Berg', 'Omar Haddad']);
  });

  test("another organization's customers are not duplicates", async () => {
    const [first, second] = [await createImportFixture(), await createImportFixture()];
    await first.importFile(CSV);

    const { body } = await second.importFile(CSV);

    expect(body.newCount).toBe(2);
  });

  test('a problem row is skipped and reported', async () => {
    const { importFile, listNames } = await createImportFixture();

    const { body } = await importFile('Name,Email\nIda,\nOmar,omar@\n');

    expect(body.problems).toEqual([{ rowNumber: 3, field: 'email', reason: 'INVALID_EMAIL', value: 'omar@' }]);
    expect(await listNames()).toEqual(['Ida']);
  });

  test('importing the corrected file adds only the corrected row', async () => {
    const { importFile, listNames } = await createImportFixture();
    await importFile('Name,Email\nIda,\nOmar,omar@\n');

    await importFile('Name,Email\nIda,\nOmar,omar@example.com\n');

    expect(await listNames()).toEqual(['Ida', 'Omar']);
  });

  test('lists are capped and counts are complete', async () => {
    const { importFile } = await createImportFixture();

    const { body } = await importFile(`Name,Phone\n${'Ida,0123\n,0456\n'.repeat(150)}`);

    expect(body).toMatchObject({ rowCount: 300, newCount: 1, duplicateCount: 149, problemCount: 150 });
    expect([body.preview.length, body.duplicates.length, body.problems.length]).toEqual([10, 100, 100]);
  });
});

describe('dry run', () => {
  test('the report has the columns, the mapping and a preview', async () => {
    const { importFile } = await createImportFixture();

    const { body } = await importFile('Mobile,Name\n,Ida\n0456,Omar\n', { dryRun: true });

    expect(body).toMatchObject({
      columns: [
        { index: 0, header: 'Mobile', sample: '0456' },
        { index: 1, header: 'Name', sample: 'Ida' },
      ],
      mapping: { name: [1], phone: [0], email: [], address: [] },
      preview: [
        { rowNumber: 2, name: 'Ida', phone: '' },
        { rowNumber: 3, name: 'Omar', phone: '0456' },
      ],
    });
  });

  test('nothing is added', async () => {
    const { importFile, listNames } = await createImportFixture();

    await importFile(CSV, { dryRun: true }).expect(200);

    expect(await listNames()).toEqual([]);
  });

  test('dryRun is also read from the query string', async () => {
    const { importFile, listNames } = await createImportFixture();

    await importFile(CSV).query({ dryRun: true }).expect(200);

    expect(await listNames()).toEqual([]);
  });

  test('the columns are returned when no name column is detected', async () => {
    const { importFile } = await createImportFixture();

    const { body } = await importFile(UNKNOWN_HEADERS_CSV, { dryRun: true }).expect(200);

    expect(body).toMatchObject({ mapping: { name: [] }, columns: [{ header: 'Sukunimi' }, { header: 'Etunimi' }] });
  });
});

describe('mapping', () => {
  test('the columns of a field are joined in the given order', async () => {
    const { importFile, listNames } = await createImportFixture();

    await importFile(UNKNOWN_HEADERS_CSV, { mapping: JSON.stringify({ name: [1, 0] }) });

    expect(await listNames()).toEqual(['Ida Berg']);
  });

  test('an import without a name column is refused', async () => {
    const { importFile } = await createImportFixture();

    const { body } = await importFile(UNKNOWN_HEADERS_CSV).expect(422);

    expect(body.code).toBe('IMPORT_NAME_COLUMN_MISSING');
  });

  test.each([
    [{ mapping: '{name' }, 'mapping'],
    [{ mapping: '{"nickname":[0]}' }, 'mapping'],
    [{ mapping: '{"name":[3]}' }, 'mapping.name'],
    [{ dryRun: 'perhaps' }, 'dryRun'],
    [{ dry_run: 'true' }, 'body'],
  ])('the fields %j are refused, naming %s', async (fields, field) => {
    const { importFile } = await createImportFixture();

    const { body } = await importFile(CSV, fields).expect(400);

    expect(body).toMatchObject({ code: 'VALIDATION_FAILED', field });
  });
});

describe('limits', () => {
  test('a file that would exceed MAX_CUSTOMERS adds none of its rows', async () => {
    const { importFile, listNames, orgId } = await createImportFixture();
    await database.execute(sql`
      INSERT INTO customers (id, org_id, name, phone, address)
      SELECT gen_random_uuid(), ${orgId}, 'Lena', '', '' FROM generate_series(1, ${LIMITS.MAX_CUSTOMERS - 1})
    `);

    const { body } = await importFile(CSV).expect(422);

    expect(body).toMatchObject({ code: 'LIMIT_EXCEEDED', field: 'customers', limit: LIMITS.MAX_CUSTOMERS });
    expect(await listNames()).not.toContain('Ida Berg');
  });

  test('a file over MAX_IMPORT_BYTES is 413', async () => {
    const { importFile } = await createImportFixture();

    const { body } = await importFile(Buffer.alloc(LIMITS.MAX_IMPORT_BYTES + 1)).expect(413);

    expect(body).toMatchObject({ code: 'PAYLOAD_TOO_LARGE', limit: LIMITS.MAX_IMPORT_BYTES });
  });
});
