import type { Customer, Job } from '../../domain/types';
import { buildCustomer, buildJob, USER_ID } from './builders';
import { pressButton, pressControl, renderApp } from './renderApp';

type JobOptions = NonNullable<Parameters<typeof renderApp>[0]> & { job?: Partial<Job>; customer?: Partial<Customer> };

/** Renders the Jobs tab with one unscheduled job of Nora Whitfield, which is assigned to the user. */
export async function renderAppWithJob({
  job: jobFields,
  customer: customerFields,
  snapshot,
  ...options
}: JobOptions = {}) {
  const customer = buildCustomer({ phone: '(802) 555-0142', ...customerFields });
  const job = buildJob({ customerId: customer.id, assignedMechanicId: USER_ID, ...jobFields });
  const jobs = [job, ...(snapshot?.jobs ?? [])];
  const app = await renderApp({ ...options, snapshot: { ...snapshot, jobs, customers: [customer] } });
  return { ...app, job };
}

/** Opens the job of `renderAppWithJob` from the Jobs tab, or from History when it is finished. */
export async function openJobDetail(options: JobOptions = {}) {
  const app = await renderAppWithJob(options);
  if (app.job.completedAt) await pressControl('tab', 'History');
  await pressButton(new RegExp(app.job.bike));
  return app;
}
