import type { Job } from '../types';
import type { Workspace } from '../workspace';
import type { Change } from './entries';

export const formatJobNumber = (number: Job['number']) => (number === null ? 'New' : `#${number}`);

export function describeJobSubject(jobId: string, { jobs, customers }: Workspace): string {
  const job = jobs.get(jobId);
  const customerName = customers.get(job?.customerId ?? '')?.name ?? '';
  return job?.number ? `${formatJobNumber(job.number)} ${customerName}` : customerName;
}

/** Returns the `subject` of the entry for `change`. `siblings` are saved with it, and can create its customer. */
export function describeSubject(change: Change, siblings: readonly Change[], workspace: Workspace): string {
  function getCustomerName(customerId: string): string {
    for (const { op, payload } of siblings) {
      if (op === 'customer.create' && payload.customerId === customerId) return payload.name;
    }
    return workspace.customers.get(customerId)?.name ?? '';
  }

  const { payload } = change;
  if ('customerId' in payload) return getCustomerName(payload.customerId);
  if ('jobId' in payload) return describeJobSubject(payload.jobId, workspace);
  if (change.op === 'template.save') return change.payload.name;
  if ('templateId' in payload) return workspace.templates.find(({ id }) => id === payload.templateId)?.name ?? '';
  return workspace.organization.name;
}
