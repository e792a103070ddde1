import type { JobStatus } from '../../types/api.generated';

const PREVIOUS_STATUS: Record<JobStatus, JobStatus | null> = {
  booked: null,
  collected: 'booked',
  in_progress: 'collected',
  awaiting_parts: 'in_progress',
  ready: 'in_progress',
  delivered: 'ready',
  cancelled: 'booked',
};

/** Returns the shortest sequence of transitions that takes a new job to `status`. */
export function listTransitions(status: JobStatus): { from: JobStatus; to: JobStatus }[] {
  const from = PREVIOUS_STATUS[status];
  return from ? [...listTransitions(from), { from, to: status }] : [];
}
