import { randomUUID } from 'node:crypto';

import { LIMITS } from '../../src/core/rules.js';
import type { Job } from '../../src/modules/jobs/jobs.validation.js';
import type { Operation, OperationOf } from '../../src/modules/sync/operations.validation.js';
import type { ChangeFeed, OperationResult } from '../../src/modules/sync/sync.validation.js';
import type { createApiClient } from './actors.js';

type Payload<Op extends Operation['op']> = OperationOf<Op>['payload'];
type Envelope = { id?: string; createdAt?: string; version?: number };

export function buildOperation<Op extends Operation['op']>(op: Op, payload: Payload<Op>, envelope: Envelope = {}) {
  return { id: randomUUID() as string, op, createdAt: new Date().toISOString(), payload, ...envelope };
}

export const buildServiceItems = (...titles: string[]) => titles.map((title) => ({ id: randomUUID(), title }));

/** Returns functions that call the sync routes of one organization as one user. */
export function createSyncClient({ api }: { api: ReturnType<typeof createApiClient> }, orgId: string) {
  const postOperations = (operations: object[]) => api.post('/sync').send({ orgId, operations });
  const requestFeed = (query: object = {}) => api.get(`/orgs/${orgId}/jobs`).query(query);
  const readFeed = async (query: object = {}): Promise<ChangeFeed> => (await requestFeed(query).expect(200)).body;
  const readJob = async (jobId: string) => (await readFeed()).jobs.find((job) => job.id === jobId) as Job;

  async function sendOperation<Op extends Operation['op']>(op: Op, payload: Payload<Op>, envelope?: Envelope) {
    const { body } = await postOperations([buildOperation(op, payload, envelope)]);
    return body.results[0] as OperationResult;
  }

  /** Throws unless the outcome is `applied`. */
  async function applyOperation<Op extends Operation['op']>(op: Op, payload: Payload<Op>, envelope?: Envelope) {
    const result = await sendOperation(op, payload, envelope);
    if (result.outcome !== 'applied') throw new Error(`${op} was not applied: ${JSON.stringify(result)}`);
  }

  /** Returns the id of the new customer. */
  async function createCustomer(fields: Partial<Payload<'customer.create'>> = {}): Promise<string> {
    const payload = { customerId: randomUUID(), name: 'Priya Nair', ...fields };
    await applyOperation('customer.create', payload);
    return payload.customerId;
  }

  /** Creates a customer too, unless `fields` names one. */
  async function createJob(fields: Partial<Payload<'job.create'>> = {}): Promise<Job> {
    const payload = { jobId: randomUUID(), customerId: fields.customerId ?? (await createCustomer()), ...fields };
    await applyOperation('job.create', payload);
    return readJob(payload.jobId);
  }

  return { postOperations, sendOperation, applyOperation, requestFeed, readFeed, readJob, createCustomer, createJob };
}

/** Creates jobs of one customer that were all cancelled at the same time, and returns their ids. */
export async function createCancelledJobs(client: ReturnType<typeof createSyncClient>, jobCount: number) {
  const customerId = await client.createCustomer();
  const createdAt = new Date().toISOString();
  const jobIds = Array.from({ length: jobCount }, () => randomUUID());
  const operations = jobIds.flatMap((jobId) => [
    buildOperation('job.create', { jobId, customerId }),
    buildOperation('status.change', { jobId, from: 'booked', to: 'cancelled' }, { createdAt }),
  ]);
  while (operations.length > 0)
    await client.postOperations(operations.splice(0, LIMITS.MAX_SYNC_OPERATIONS)).expect(200);
  return jobIds;
}
