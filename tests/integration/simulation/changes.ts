import { randomUUID } from 'node:crypto';

import type { Change } from '../../../domain/outbox/entries';
import { buildCustomerUpdate, buildJobUpdate } from '../../../domain/outbox/updates';
import { getNextStatuses } from '../../../domain/status';
import { selectRole } from '../../../store/selectors';
import { buildCustomerCreate, buildJobCreate, buildNoteCreate, buildStatusChange } from '../../support/builders';
import type { Device } from '../support/Device';

/** What a user has on screen when they make a change. Each list holds the chosen entity, or is empty. */
function selectTargets(device: Device, choice: number, text: string) {
  const pickOne = <Item>(items: readonly Item[]) => items.filter((_, index) => index === choice % items.length);
  const { jobs, customers, templates } = device.workspace;
  // Ids are random, so entities are ordered by a generated text that no step changes.
  const selectedJobs = pickOne(jobs.getAll().toSorted((first, second) => first.bike.localeCompare(second.bike)));
  return {
    device,
    choice,
    text,
    pickOne,
    jobs: selectedJobs,
    customers: pickOne(customers.getAll().toSorted((first, second) => first.name.localeCompare(second.name))),
    templates: pickOne(templates),
    items: pickOne(selectedJobs[0]?.serviceItems ?? []).map(({ id, jobId }) => ({ jobId, serviceItemId: id })),
  };
}

export function buildJobWithCustomer(text: string): Change[] {
  const customerCreate = buildCustomerCreate(text);
  const serviceItems = ['Brakes', 'Gears', 'Tyres'].map((title) => ({ id: randomUUID(), title }));
  return [customerCreate, buildJobCreate({ customerId: customerCreate.payload.customerId, bike: text, serviceItems })];
}

const CHANGE_BUILDERS: Record<Change['op'], (targets: ReturnType<typeof selectTargets>) => Change[]> = {
  'note.create': ({ jobs, text }) => jobs.map(({ id }) => buildNoteCreate(id, text)),
  'job.create': ({ text }) => buildJobWithCustomer(text),
  'job.update': ({ jobs, text, pickOne }) =>
    pickOne([{ requirements: text }, { report: text }, { requirements: text, address: text }]).flatMap((values) =>
      jobs.flatMap((job) => buildJobUpdate(job, values)),
    ),
  'job.delete': ({ jobs }) => jobs.map(({ id }) => ({ op: 'job.delete', payload: { jobId: id } })),
  'status.change': ({ device, jobs, pickOne }) =>
    jobs.flatMap(({ id, status }) =>
      pickOne(getNextStatuses(status, selectRole(device.state))).map((to) => buildStatusChange(id, status, to)),
    ),
  'media.upload': ({ device, jobs }) => jobs.map(({ id }) => device.capturePhoto(id)),
  'serviceItem.create': ({ jobs, text }) =>
    jobs.map(({ id }) => ({
      op: 'serviceItem.create',
      payload: { jobId: id, serviceItemId: randomUUID(), title: text },
    })),
  'serviceItem.rename': ({ items, text }) =>
    items.map((ids) => ({ op: 'serviceItem.rename', payload: { ...ids, title: text } })),
  'serviceItem.reorder': ({ items, choice }) =>
    items.map((ids) => ({ op: 'serviceItem.reorder', payload: { ...ids, position: choice % 4 } })),
  'serviceItem.delete': ({ items }) => items.map((payload) => ({ op: 'serviceItem.delete', payload })),
  'serviceItem.setDone': ({ items, choice }) =>
    items.map((ids) => ({ op: 'serviceItem.setDone', payload: { ...ids, done: choice % 5 > 0 } })),
  'customer.create': ({ text }) => [buildCustomerCreate(text)],
  'customer.update': ({ customers, text }) =>
    customers.flatMap((customer) => buildCustomerUpdate(customer, { phone: text })),
  'customer.delete': ({ customers }) =>
    customers.map(({ id }) => ({ op: 'customer.delete', payload: { customerId: id } })),
  'template.save': ({ templates, text }) => [
    { op: 'template.save', payload: { templateId: templates[0]?.id ?? randomUUID(), name: text, itemTitles: [text] } },
  ],
  'template.delete': ({ templates }) =>
    templates.map(({ id }) => ({ op: 'template.delete', payload: { templateId: id } })),
  'organization.update': ({ text }) => [{ op: 'organization.update', payload: { name: text } }],
};

export const CHANGE_OPS = Object.keys(CHANGE_BUILDERS) as Change['op'][];

/** `text` must be unique in the run. Returns no change when the device shows nothing that `op` applies to. */
export function buildChanges(device: Device, op: Change['op'], choice: number, text: string): Change[] {
  return CHANGE_BUILDERS[op](selectTargets(device, choice, text));
}
