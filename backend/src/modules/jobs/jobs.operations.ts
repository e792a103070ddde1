import { ApiError } from '../../core/errors.js';
import { FINISHED_STATUSES, STATUS_TRANSITIONS } from '../../core/rules.js';
import { ConflictError, matchesBaseValues, mergeFields } from '../sync/operationRules.js';
import type { OperationOf } from '../sync/operations.validation.js';
import { clampToServerClock, requireCustomer, requireJob, reserveIds, type WorkingSet } from '../sync/workingSet.js';
import type { Job, JobFields } from './jobs.validation.js';
import { buildServiceItem } from './serviceItems.operations.js';

const DEFAULT_FIELDS: Omit<JobFields, 'customerId'> = {
  bike: '',
  address: '',
  lat: null,
  lng: null,
  collectionAt: null,
  dropoffAt: null,
  assignedMechanicId: null,
  requirements: '',
  report: '',
};

/** A member can be removed while an operation that names them is queued. The job is then saved as unassigned. */
function resolveReferences(workingSet: WorkingSet, fields: Partial<JobFields>): Partial<JobFields> {
  const { customerId, assignedMechanicId } = fields;
  if (customerId) requireCustomer(workingSet, customerId);
  if (!assignedMechanicId) return fields;

  const member = workingSet.members.find(({ userId }) => userId === assignedMechanicId);
  if (!member) {
    const message = `user ${assignedMechanicId} is not a member`;
    throw new ApiError('MEMBER_NOT_FOUND', message, { field: 'assignedMechanicId' });
  }
  return member.active ? fields : { ...fields, assignedMechanicId: null };
}

export function createJob(workingSet: WorkingSet, { payload, createdAt }: OperationOf<'job.create'>): void {
  const { jobId, serviceItems = [], ...fields } = payload;
  const { organization } = workingSet;
  const defaultJob: Job = {
    ...DEFAULT_FIELDS,
    id: jobId,
    orgId: organization.id,
    number: organization.lastJobNumber + 1,
    customerId: fields.customerId,
    status: 'booked',
    createdAt: clampToServerClock(workingSet, createdAt),
    updatedAt: workingSet.now,
    completedAt: null,
    version: 1,
    serviceItems: serviceItems.map((item, position) => buildServiceItem({ ...item, jobId, position })),
    notes: [],
    media: [],
    statusEvents: [],
  };
  const job = mergeFields(defaultJob, resolveReferences(workingSet, fields));
  reserveIds(workingSet, [jobId, ...serviceItems.map((item) => item.id)]);

  workingSet.organization = { ...organization, lastJobNumber: job.number };
  workingSet.jobs.set(jobId, job);
}

export function updateJob(workingSet: WorkingSet, { payload, version }: OperationOf<'job.update'>): void {
  const job = requireJob(workingSet, payload.jobId);
  if (version !== job.version || !matchesBaseValues(job, payload.baseValues)) throw new ConflictError({ job });

  const updatedJob = mergeFields(job, resolveReferences(workingSet, payload.changedFields));
  workingSet.jobs.set(job.id, { ...updatedJob, version: job.version + 1, updatedAt: workingSet.now });
}

export function deleteJob(workingSet: WorkingSet, { payload }: OperationOf<'job.delete'>): void {
  workingSet.jobs.delete(payload.jobId);
}

/** Appends the event. Returns a `superseded` outcome when `from` is not the job's status. */
export function changeStatus(workingSet: WorkingSet, { id, payload, createdAt }: OperationOf<'status.change'>) {
  const { jobId, from, to } = payload;
  const { role, userId } = workingSet.actor;
  const job = requireJob(workingSet, jobId);
  if (!STATUS_TRANSITIONS[role][from].includes(to)) {
    throw new ApiError('INVALID_TRANSITION', `a ${role} cannot change status from ${from} to ${to}`, { field: 'to' });
  }
  reserveIds(workingSet, [id]);

  const clampedTime = clampToServerClock(workingSet, createdAt);
  const previousTime = job.statusEvents.at(-1)?.at ?? clampedTime;
  const at = clampedTime > previousTime ? clampedTime : previousTime;
  const superseded = from !== job.status;
  const statusEvents = [...job.statusEvents, { id, jobId, from, to, byUserId: userId, at, superseded }];
  if (superseded) {
    workingSet.jobs.set(jobId, { ...job, statusEvents });
    return { outcome: 'superseded', currentStatus: job.status } as const;
  }

  const completedAt = FINISHED_STATUSES.includes(to) ? at : null;
  workingSet.jobs.set(jobId, { ...job, statusEvents, status: to, completedAt, updatedAt: workingSet.now });
  return { outcome: 'applied' } as const;
}

export function createNote(workingSet: WorkingSet, operation: OperationOf<'note.create'>): void {
  const { jobId, noteId, kind, body } = operation.payload;
  const job = requireJob(workingSet, jobId);
  reserveIds(workingSet, [noteId]);

  const createdAt = clampToServerClock(workingSet, operation.createdAt);
  const note = { id: noteId, jobId, authorId: workingSet.actor.userId, kind, body, createdAt };
  workingSet.jobs.set(jobId, { ...job, notes: [...job.notes, note] });
}
