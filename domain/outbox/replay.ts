import type { Customer, Job } from '../types';
import { mergeList, type Workspace } from '../workspace';
import { isQueued, type OutboxEntry } from './entries';
import { type JobEntry, replayJobEntry } from './replayJob';

const EMPTY_CUSTOMER_FIELDS = { phone: '', email: null, address: '', lat: null, lng: null };

const isJobEntry = (entry: OutboxEntry): entry is JobEntry => 'jobId' in entry.payload;

/** Each entry's last input and output. A job keeps its reference, and its card does not re-render, until either changes. */
const replayedJobs = new WeakMap<JobEntry, { input: Job | undefined; output: Job | undefined }>();

function replayJobEntryMemoized(input: Job | undefined, entry: JobEntry, userId: string): Job | undefined {
  const previous = replayedJobs.get(entry);
  if (previous && previous.input === input) return previous.output;
  const output = replayJobEntry(input, entry, userId);
  replayedJobs.set(entry, { input, output });
  return output;
}

function replayJobEntries(workspace: Workspace, entries: JobEntry[], userId: string): Workspace {
  const jobsById = new Map<string, Job | undefined>();
  for (const entry of entries) {
    const { jobId } = entry.payload;
    const job = jobsById.has(jobId) ? jobsById.get(jobId) : workspace.jobs.get(jobId);
    jobsById.set(jobId, replayJobEntryMemoized(job, entry, userId));
  }
  const jobs = Array.from(jobsById.values()).filter((job) => job !== undefined);
  const deletedIds = entries.filter(({ op }) => op === 'job.delete').map(({ payload }) => payload.jobId);
  return {
    ...workspace,
    jobs: workspace.jobs.merge(jobs, deletedIds),
    deletedIds: deletedIds.length === 0 ? workspace.deletedIds : [...workspace.deletedIds, ...deletedIds],
  };
}

function replayOtherEntry(workspace: Workspace, { op, payload, orgId }: Exclude<OutboxEntry, JobEntry>): Workspace {
  const { customers, templates, organization } = workspace;
  const saveCustomer = (customer: Customer) => ({ ...workspace, customers: customers.merge([customer]) });

  switch (op) {
    case 'customer.create': {
      const { customerId: id, ...fields } = payload;
      return customers.get(id) ? workspace : saveCustomer({ id, orgId, ...EMPTY_CUSTOMER_FIELDS, ...fields });
    }
    case 'customer.update': {
      const customer = customers.get(payload.customerId);
      return customer ? saveCustomer({ ...customer, ...payload.changedFields }) : workspace;
    }
    case 'customer.delete':
      return { ...workspace, customers: customers.merge([], [payload.customerId]) };
    case 'template.save': {
      const { templateId: id, ...fields } = payload;
      return { ...workspace, templates: mergeList(templates, [{ id, orgId, ...fields }]) };
    }
    case 'template.delete':
      return { ...workspace, templates: mergeList(templates, [], [payload.templateId]) };
    case 'organization.update':
      return { ...workspace, organization: { ...organization, ...payload } };
  }
}

/** Returns what the screens show: the server-confirmed `workspace` with the outbox applied. A rejected photo shows as failed. */
export function replayOutbox(workspace: Workspace, entries: readonly OutboxEntry[], userId: string): Workspace {
  const visibleEntries = entries.filter((entry) => isQueued(entry) || entry.op === 'media.upload');
  const jobEntries = visibleEntries.filter(isJobEntry);
  const otherEntries = visibleEntries.filter((entry) => !isJobEntry(entry));
  return otherEntries.reduce(replayOtherEntry, replayJobEntries(workspace, jobEntries, userId));
}
