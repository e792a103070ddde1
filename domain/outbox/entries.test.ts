import {
  buildCustomerCreate,
  buildEntry,
  buildJob,
  buildJobCreate,
  buildNoteCreate,
  buildPhotoUpload,
} from '../../tests/support/builders';
import { getEntryGroup } from './entries';
import { buildJobUpdate } from './updates';

const customerCreate = buildCustomerCreate();
const { customerId } = customerCreate.payload;
const existingJob = buildJob();

test("a customer.create's group has its job and that job's entries", () => {
  const jobCreate = buildJobCreate({ customerId });
  const { jobId } = jobCreate.payload;
  const group = [customerCreate, jobCreate, buildNoteCreate(jobId), buildPhotoUpload(jobId)].map((change) =>
    buildEntry(change),
  );
  const unrelatedEntry = buildEntry(buildNoteCreate(existingJob.id));

  expect(getEntryGroup(group[0], [...group, unrelatedEntry])).toEqual(group);
});

test("an update that assigns the new customer is in the group, but the job's other entries are not", () => {
  const root = buildEntry(customerCreate);
  const update = buildEntry(buildJobUpdate(existingJob, { customerId })[0]);
  const note = buildEntry(buildNoteCreate(existingJob.id));

  expect(getEntryGroup(root, [root, update, note])).toEqual([root, update]);
});

test('an entry that creates no job or customer is alone in its group', () => {
  const entries = [buildEntry(buildNoteCreate(existingJob.id)), buildEntry(buildNoteCreate(existingJob.id))];

  expect(getEntryGroup(entries[0], entries)).toEqual([entries[0]]);
});
