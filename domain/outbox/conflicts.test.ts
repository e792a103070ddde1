import { buildEntry, buildJob, buildStatusChange } from '../../tests/support/builders';
import { resolveConflict, resolveSupersededStatus } from './conflicts';
import { buildJobUpdate, type JobFields } from './updates';

const job = buildJob({ address: '1 Mill Lane' });

describe('resolveConflict', () => {
  const buildUpdateEntry = (values: JobFields, base = job) => buildEntry(buildJobUpdate(base, values)[0]);

  test("sends an untouched field again with the server's version and the same operation id", () => {
    const entry = buildUpdateEntry({ report: 'local' });

    const resolution = resolveConflict(entry, { ...job, bike: 'remote', version: 7 });

    expect(resolution).toEqual({ rebasedEntry: { ...entry, version: 7 }, notices: [] });
  });

  test('drops only the field that changed on the server, and keeps its value in a notice', () => {
    const entry = buildUpdateEntry({ report: 'local', bike: 'local' });

    const { rebasedEntry, notices } = resolveConflict(entry, { ...job, bike: 'remote' });

    expect(rebasedEntry?.payload.changedFields).toEqual({ report: 'local' });
    expect(notices).toMatchObject([{ entityId: job.id, field: 'bike', lostValues: { bike: 'local' } }]);
  });

  test('gives no notice when the values already agree', () => {
    const resolution = resolveConflict(buildUpdateEntry({ bike: 'same' }), { ...job, bike: 'same' });

    expect(resolution).toEqual({ rebasedEntry: null, notices: [] });
  });

  test('a pin that the server added to the unchanged address is no conflict', () => {
    const entry = buildUpdateEntry({ address: '2 Quay Road' });

    const { rebasedEntry, notices } = resolveConflict(entry, { ...job, lat: 51, lng: -1 });

    expect(rebasedEntry?.payload.baseValues).toEqual({ address: '1 Mill Lane', lat: 51, lng: -1 });
    expect(notices).toEqual([]);
  });

  test('a pin is not applied to an address that changed on the server', () => {
    const resolution = resolveConflict(buildUpdateEntry({ lat: 51, lng: -1 }), { ...job, address: '2 Quay Road' });

    expect(resolution).toMatchObject({ rebasedEntry: null, notices: [{ field: 'address' }] });
  });
});

describe('resolveSupersededStatus', () => {
  const entry = buildEntry(buildStatusChange(job.id, 'in_progress', 'ready'));
  const laterChange = buildStatusChange(job.id, 'ready', 'delivered');

  test('gives a notice with the lost status', () => {
    expect(resolveSupersededStatus(entry, 'cancelled', [entry])).toMatchObject([{ lostStatus: 'ready' }]);
  });

  test('gives no notice when the job has that status', () => {
    expect(resolveSupersededStatus(entry, 'ready', [entry])).toEqual([]);
  });

  test('gives no notice when a later change of the status is queued', () => {
    expect(resolveSupersededStatus(entry, 'cancelled', [entry, buildEntry(laterChange)])).toEqual([]);
  });

  test('ignores a later change that was rejected', () => {
    const entries = [entry, buildEntry(laterChange, { state: 'rejected' })];

    expect(resolveSupersededStatus(entry, 'cancelled', entries)).toHaveLength(1);
  });
});
