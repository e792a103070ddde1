import { buildCustomer, buildJob } from '../../tests/support/builders';
import { buildCustomerUpdate, buildJobUpdate } from './updates';

const job = buildJob({ version: 4, bike: 'Tandem', address: '1 Mill Lane', lat: 51, lng: -1 });

test('a job update has the version, the changed fields and their base values', () => {
  expect(buildJobUpdate(job, { bike: 'Tandem', report: 'Done' })).toEqual([
    {
      op: 'job.update',
      version: 4,
      payload: { jobId: job.id, changedFields: { report: 'Done' }, baseValues: { report: '' } },
    },
  ]);
});

test.each([['Tandem'], [' Tandem\n'], [undefined]])('the value %j is no change', (bike) => {
  expect(buildJobUpdate(job, { bike })).toEqual([]);
});

test('a new address without a pin clears the pin', () => {
  const [{ payload }] = buildJobUpdate(job, { address: '2 Quay Road' });

  expect(payload.changedFields).toEqual({ address: '2 Quay Road', lat: null, lng: null });
});

test('a moved pin is sent with its address', () => {
  const [{ payload }] = buildJobUpdate(job, { lat: 52, lng: -2 });

  expect(payload.changedFields).toEqual({ address: '1 Mill Lane', lat: 52, lng: -2 });
});

test('a customer update can clear a field', () => {
  const [{ payload }] = buildCustomerUpdate(buildCustomer({ email: 'nora@example.com' }), { email: null });

  expect(payload).toMatchObject({ changedFields: { email: null }, baseValues: { email: 'nora@example.com' } });
});
