import { FINISHED_STATUSES, STATUS_TRANSITIONS } from '../constants/rules.generated';
import type { JobStatus, Role } from './types';

export const STATUS_LABELS: Record<JobStatus, string> = {
  booked: 'Booked',
  collected: 'Collected',
  in_progress: 'In progress',
  awaiting_parts: 'Awaiting parts',
  ready: 'Ready',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

export function isFinishedStatus(status: JobStatus): boolean {
  return FINISHED_STATUSES.some((finishedStatus) => finishedStatus === status);
}

export function getNextStatuses(status: JobStatus, role: Role): readonly JobStatus[] {
  return STATUS_TRANSITIONS[role][status];
}
