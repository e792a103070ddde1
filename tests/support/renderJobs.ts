import type { Customer, Job, Member } from '../../domain/types';
import { buildCustomer, buildMember } from './builders';
import { renderApp } from './renderApp';
import { NOW } from './schedule';

export const COLLEAGUE_ID = '00000000-0000-4000-8000-000000000003';

export const COLLEAGUE: Member = buildMember({ userId: COLLEAGUE_ID, displayName: 'Priya Nair', role: 'mechanic' });

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]> & { customer?: Partial<Customer> };

/** Renders the app at NOW with `jobs`, a customer for each of them, and COLLEAGUE beside the user. */
export function renderJobs(jobs: Job[], { role = 'manager', customer, snapshot, ...options }: RenderOptions = {}) {
  const customers = jobs.map(({ customerId }) => buildCustomer({ id: customerId, ...customer }));
  const members = [buildMember({ role }), COLLEAGUE];
  return renderApp({ now: NOW, role, snapshot: { jobs, customers, members, ...snapshot }, ...options });
}
