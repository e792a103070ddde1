import { randomUUID } from 'node:crypto';

import { parse } from 'csv-parse/sync';
import { afterAll, describe, expect, test } from 'vitest';

import { createTestOrganization } from '../../../tests/support/actors.js';
import { buildOperation, buildServiceItems, createSyncClient } from '../../../tests/support/operations.js';
import { startTestServer } from '../../../tests/support/testServer.js';

const server = await startTestServer();
afterAll(server.stop);

async function createExportFixture() {
  const organization = await createTestOrganization(server);
  const { orgId, manager } = organization;
  const requestExport = (resource) => manager.api.get(`/orgs/${orgId}/${resource}/export`);
  async function exportRecords(resource, query = {}) {
    const { text } = await requestExport(resource).query(query).expect(200);
    return parse(text, { bom: true, columns: true });
  }
  return { ...organization, ...createSyncClient(manager, orgId), requestExport, exportRecords };
}

describe.each(['customers', 'jobs'])('the %s export', (resource) => {
  test('is a CSV attachment in UTF-8', async () => {
    const { requestExport } = await createExportFixture();

    const { headers } = await requestExport(resource);

    expect(headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': `attachment; filename=${resource}.csv`,
    });
  });

  test('has the byte order mark and line ending that Excel expects', async () => {
    const { requestExport } = await createExportFixture();

    const { text } = await requestExport(resource);

    expect(text).toMatch(/^\uFEFF.+\r\n$/);
  });

  test("excludes another organization's data", async () => {
    const [first, second] = [await createExportFixture(), await createExportFixture()];
    await first.createJob();

    expect(await second.exportRecords(resource)).toEqual([]);
  });

  test.each(['=1+1', '+15550100', '-2', '@SUM(A1)', '0123'])('keeps the cell %s as text', async (phone) => {
    const { createCustomer, createJob, exportRecords } = await createExportFixture();
    await createJob({ customerId: await createCustomer({ phone }) });

    expect(await exportRecords(resource)).toMatchObject([{ Phone: `'${phone}` }]);
  });
});

test.each([
  { name: 'Hélène Côté', phone: '0123', email: 'hélène@example.com', address: '01431', lat: 44.5, lng: -73.25 },
  { name: '=HYPERLINK("x")' },
  { name: "'t Hart" },
  { name: "'=1+1" },
  { name: "'99 Riders" },
  { name: 'Total' },
  { name: 'Ida  "Spokes" Berg', phone: 'home 555 0100; work 555 0199', address: '3 Mill Road,\nAshby' },
])('the customer $name is identical after an export and an import', async (fields) => {
  const [source, target] = [await createExportFixture(), await createExportFixture()];
  await source.createCustomer(fields);

  const { text } = await source.requestExport('customers');
  await target.manager.api.post(`/orgs/${target.orgId}/customers/import`).attach('file', Buffer.from(text), 'a.csv');

  expect((await target.readFeed()).customers).toMatchObject([fields]);
});

describe('a row of the jobs export', () => {
  test('has the customer, mechanic, dates and texts', async () => {
    const { createCustomer, createJob, exportRecords, mechanic } = await createExportFixture();
    await createJob({
      customerId: await createCustomer({ name: 'Ida Berg' }),
      assignedMechanicId: mechanic.id,
      collectionAt: '2026-05-01T09:30:00Z',
      requirements: 'Brakes rub,\nchain skips',
      report: 'New pads',
    });

    expect(await exportRecords('jobs')).toMatchObject([
      {
        'Job number': '1',
        Status: 'booked',
        Customer: 'Ida Berg',
        Mechanic: 'Sam Okafor',
        Collection: '2026-05-01 09:30:00',
        'Drop-off': '',
        Requirements: 'Brakes rub,\nchain skips',
        Report: 'New pads',
      },
    ]);
  });

  test('has the checklist with its ticks', async () => {
    const { applyOperation, createJob, exportRecords } = await createExportFixture();
    const serviceItems = buildServiceItems('True wheel', 'Bleed brakes');
    const { id: jobId } = await createJob({ serviceItems });
    await applyOperation('serviceItem.setDone', { jobId, serviceItemId: serviceItems[0].id, done: true });

    expect(await exportRecords('jobs')).toMatchObject([{ Checklist: '[x] True wheel\n[ ] Bleed brakes' }]);
  });

  test('has each note with its time, author and kind', async () => {
    const { applyOperation, createJob, exportRecords } = await createExportFixture();
    const { id: jobId } = await createJob();
    await applyOperation('note.create', { jobId, noteId: randomUUID(), kind: 'internal', body: 'Tubeless' });

    const [record] = await exportRecords('jobs');

    expect(record.Notes).toMatch(/^[\d-]{10} [\d:]{8} Alex Rivera \(internal\): Tubeless$/);
  });

  test('has the status history', async () => {
    const { applyOperation, createJob, exportRecords } = await createExportFixture();
    const { id: jobId } = await createJob();
    await applyOperation('status.change', { jobId, from: 'booked', to: 'collected' });

    const [record] = await exportRecords('jobs');

    expect(record['Status history']).toMatch(/Alex Rivera: collected$/);
  });

  test('has its times in the requested time zone', async () => {
    const { createJob, exportRecords } = await createExportFixture();
    await createJob({ collectionAt: '2026-05-01T02:30:00Z' });

    const records = await exportRecords('jobs', { timeZone: 'America/New_York' });

    expect(records).toMatchObject([{ Collection: '2026-04-30 22:30:00', 'Time zone': 'America/New_York' }]);
  });

  test("continues a cell over Excel's limit in further rows", async () => {
    const { createJob, exportRecords } = await createExportFixture();
    const titles = Array(200).fill('x'.repeat(200));
    await createJob({ serviceItems: buildServiceItems(...titles) });

    const cells = (await exportRecords('jobs')).map((record) => record.Checklist);

    expect(Math.max(...cells.map((cell) => cell.length))).toBeLessThanOrEqual(32_767);
    expect(cells.join('')).toBe(titles.map((title) => `[ ] ${title}`).join('\n'));
  });
});

test('the jobs export has every job once, in order, across pages', async () => {
  const { createCustomer, exportRecords, postOperations } = await createExportFixture();
  const customerId = await createCustomer();
  const buildBatch = () =>
    Array.from({ length: 150 }, () => buildOperation('job.create', { jobId: randomUUID(), customerId }));
  for (const batch of [buildBatch(), buildBatch(), buildBatch()]) await postOperations(batch);

  const jobNumbers = (await exportRecords('jobs')).map((record) => Number(record['Job number']));

  expect(jobNumbers).toEqual(Array.from({ length: 450 }, (_, index) => index + 1));
});

test('the jobs export refuses an unknown time zone', async () => {
  const { requestExport } = await createExportFixture();

  const { body } = await requestExport('jobs').query({ timeZone: 'Lakeside' }).expect(400);

  expect(body).toMatchObject({ code: 'VALIDATION_FAILED', field: 'timeZone' });
});
