import type { Job, JobStatus } from './types';

const STANDARD_STATUSES: JobStatus[] = ['booked', 'collected', 'in_progress', 'ready', 'delivered'];

export interface ProgressStep {
  status: JobStatus;
  state: 'completed' | 'current' | 'notReached';
  /** When the job last entered `status`. */
  reachedAt: string | undefined;
}

function findLastAppliedEvent(job: Job, status: JobStatus) {
  return job.statusEvents.findLast(({ to, superseded }) => to === status && !superseded);
}

function getReachedAt(job: Job, status: JobStatus): string | undefined {
  return status === 'booked' ? job.createdAt : findLastAppliedEvent(job, status)?.at;
}

/** `awaiting_parts` replaces the `in_progress` step. */
function listStatusesIncluding(status: JobStatus): JobStatus[] {
  return STANDARD_STATUSES.map((step) => (step === 'in_progress' && status === 'awaiting_parts' ? status : step));
}

/** `cancelled` replaces every step after the status from which the job was cancelled. */
function listStepStatuses(job: Job): JobStatus[] {
  if (job.status !== 'cancelled') return listStatusesIncluding(job.status);
  const previousStatus = findLastAppliedEvent(job, 'cancelled')?.from ?? 'booked';
  const statuses = listStatusesIncluding(previousStatus);
  return [...statuses.slice(0, statuses.indexOf(previousStatus) + 1), 'cancelled'];
}

export function listProgressSteps(job: Job): ProgressStep[] {
  const statuses = listStepStatuses(job);
  const currentIndex = statuses.indexOf(job.status);
  return statuses.map((status, index) => {
    // A reopened job can have events for later steps, and none for an earlier one.
    const reachedAt = index <= currentIndex ? getReachedAt(job, status) : undefined;
    if (index === currentIndex) return { status, state: 'current', reachedAt };
    return { status, state: reachedAt ? 'completed' : 'notReached', reachedAt };
  });
}
