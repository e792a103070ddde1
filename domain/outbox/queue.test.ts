import { LIMITS } from '../../constants/rules.generated';
import {
  buildCustomerCreate,
  buildEntry,
  buildJob,
  buildJobCreate,
  buildNoteCreate,
  buildPhotoUpload,
  buildStatusChange,
  CREATED_AT,
} from '../../tests/support/builders';
import type { OutboxEntry } from './entries';
import { applyTransientFailure, getNextWakeDelayMs, selectBatch, selectUpload, UNDO_WINDOW_MS } from './queue';

const NOW = Date.parse(CREATED_AT);
const [job, otherJob] = [buildJob(), buildJob()];

const buildNoteEntry = (jobId = job.id, fields: Partial<OutboxEntry> = {}) =>
  buildEntry(buildNoteCreate(jobId), fields);
const buildHeldEntry = () => buildEntry(buildStatusChange(job.id, 'ready', 'delivered'));
const failEntry = (entry: OutboxEntry) => applyTransientFailure(entry, 'TIMEOUT', NOW);

describe('selectBatch', () => {
  test('skips photos, and acknowledged and rejected entries', () => {
    const skippedEntries = [
      buildEntry(buildPhotoUpload(job.id)),
      buildNoteEntry(job.id, { state: 'acknowledged' }),
      buildNoteEntry(job.id, { state: 'rejected' }),
    ];
    const pendingEntries = [buildNoteEntry(), buildNoteEntry()];

    expect(selectBatch([...skippedEntries, ...pendingEntries], NOW)).toEqual(pendingEntries);
  });

  test('stays within MAX_SYNC_OPERATIONS', () => {
    const entries = Array.from({ length: LIMITS.MAX_SYNC_OPERATIONS + 1 }, () => buildNoteEntry());

    expect(selectBatch(entries, NOW)).toEqual(entries.slice(0, -1));
  });

  test('stays within MAX_SYNC_BYTES for three-byte characters', () => {
    const requirements = '車'.repeat(LIMITS.MAX_TEXT_LENGTH);
    const entries = Array.from({ length: 100 }, () => buildEntry(buildJobCreate({ requirements })));

    const batch = selectBatch(entries, NOW);

    expect(batch.length).toBeGreaterThan(1);
    expect(Buffer.byteLength(JSON.stringify(batch))).toBeLessThan(LIMITS.MAX_SYNC_BYTES);
  });

  test('an entry in backoff stops the queue', () => {
    expect(selectBatch([failEntry(buildNoteEntry()), buildNoteEntry(otherJob.id)], NOW + 4999)).toEqual([]);
  });

  test('an entry that has failed is sent alone', () => {
    const failedEntry = failEntry(buildNoteEntry());

    expect(selectBatch([failedEntry, buildNoteEntry(otherJob.id)], NOW + 5000)).toEqual([failedEntry]);
  });

  test.each([
    ['an exhausted entry', buildNoteEntry(job.id, { state: 'exhausted' })],
    ['a held entry', buildHeldEntry()],
  ])('%s holds back only its job', (_name, blockingEntry) => {
    const otherEntry = buildNoteEntry(otherJob.id);

    expect(selectBatch([blockingEntry, buildNoteEntry(), otherEntry], NOW)).toEqual([otherEntry]);
  });

  test("an exhausted customer.create holds back its job and that job's entries", () => {
    const customerEntry = buildEntry(buildCustomerCreate(), { state: 'exhausted' });
    const jobEntry = buildEntry(buildJobCreate({ customerId: customerEntry.payload.customerId }));

    expect(selectBatch([customerEntry, jobEntry, buildNoteEntry(jobEntry.payload.jobId)], NOW)).toEqual([]);
  });

  test.each([
    ['backoff', failEntry(buildNoteEntry())],
    ['hold', buildHeldEntry()],
  ])('setting the clock back does not extend a %s', (_name, entry) => {
    expect(selectBatch([entry], NOW - 3_600_000)).toEqual([entry]);
  });
});

describe('selectUpload', () => {
  const upload = buildEntry(buildPhotoUpload(job.id));

  test.each([
    ['pending', undefined],
    ['acknowledged', upload],
  ] as const)('depends on whether the job.create is %s', (state, expectedUpload) => {
    const jobEntry = buildEntry(buildJobCreate({ jobId: job.id }), { state });

    expect(selectUpload([jobEntry, upload], NOW)).toBe(expectedUpload);
  });

  test('a photo in backoff stops later photos', () => {
    expect(selectUpload([failEntry(buildEntry(buildPhotoUpload(job.id))), upload], NOW)).toBeUndefined();
  });

  test('a flagged photo does not stop later photos', () => {
    expect(selectUpload([buildEntry(buildPhotoUpload(job.id), { state: 'exhausted' }), upload], NOW)).toBe(upload);
  });
});

test.each([
  [0, { state: 'pending', nextAttemptAt: NOW + 5000 }],
  [1, { state: 'pending', nextAttemptAt: NOW + 30_000 }],
  [2, { state: 'pending', nextAttemptAt: NOW + 120_000 }],
  [3, { state: 'pending', nextAttemptAt: NOW + 600_000 }],
  [4, { state: 'exhausted', nextAttemptAt: null }],
])('a failure after %i earlier attempts follows the retry schedule', (attempts, expectedFields) => {
  expect(failEntry(buildNoteEntry(job.id, { attempts }))).toMatchObject({ ...expectedFields, attempts: attempts + 1 });
});

test('getNextWakeDelayMs returns the time until the earliest hold or backoff ends', () => {
  const entries = [failEntry(buildNoteEntry(job.id, { attempts: 1 })), buildHeldEntry(), buildNoteEntry()];

  expect(getNextWakeDelayMs(entries, NOW + 1000)).toBe(UNDO_WINDOW_MS - 1000);
});
