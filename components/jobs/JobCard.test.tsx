import { act, screen } from '@testing-library/react-native';

import { buildJob, buildJobCreate, buildServiceItem, buildStatusChange } from '../../tests/support/builders';
import { pressButton } from '../../tests/support/renderApp';
import { renderJobs } from '../../tests/support/renderJobs';
import { getDayTime } from '../../tests/support/schedule';
import { JobQuickActions } from './JobQuickActions';

// Each render of a card renders its quick actions, so their calls identify the rendered cards.
jest.mock('./JobQuickActions', () => ({
  JobQuickActions: jest.fn(jest.requireActual('./JobQuickActions').JobQuickActions),
}));

const serviceItem = buildServiceItem();
const job = buildJob({
  collectionAt: getDayTime(0),
  serviceItems: [serviceItem, buildServiceItem({ done: true, position: 1 })],
});

const saveChange = (app, change) => act(() => app.getSession().sync.saveChanges([change]));

test('shows checklist progress', async () => {
  await renderJobs([job]);

  expect(screen.getByText('1/2')).toBeOnTheScreen();
});

test('a job that the server has not confirmed is New and pending', async () => {
  const app = await renderJobs([job]);

  await saveChange(app, buildJobCreate({ customerId: job.customerId }));

  expect(screen.getByLabelText('New Nora Whitfield')).toContainElement(screen.getByLabelText('Waiting to sync'));
});

test("Call dials the customer's phone", async () => {
  const { services } = await renderJobs([job], { customer: { phone: '555-0142' } });

  await pressButton('Call');

  expect(services.links.openDialer).toHaveBeenCalledWith('555-0142');
});

test('Call shows the number when no dialer opens', async () => {
  const { services } = await renderJobs([job], { customer: { phone: '555-0142' } });
  services.links.openDialer.mockResolvedValue(false);

  await pressButton('Call');

  expect(screen.getByText('555-0142')).toBeOnTheScreen();
});

test.each([
  ['Call', 'a phone'],
  ['Directions', 'an address or pin'],
])('%s is hidden without %s', async (name) => {
  await renderJobs([job]);

  expect(screen.getByRole('button', { name: 'Note' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name })).toBeNull();
});

test.each([
  ['an address', { address: '12 Quarry Lane', lat: null, lng: null }],
  ['a pin', { address: '', lat: 0, lng: 32.5 }],
])('Directions works with only %s', async (_description, destination) => {
  const { services } = await renderJobs([{ ...job, ...destination }]);

  await pressButton('Directions');

  expect(services.links.openDirections).toHaveBeenCalledWith(destination);
});

test.each([
  [/Nora Whitfield/, 'Brompton C Line'],
  ['Checklist', 'Checklist'],
])('the button %s opens the screen titled %s', async (buttonName, title) => {
  await renderJobs([job]);

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('Map opens the Map tab', async () => {
  await renderJobs([{ ...job, lat: 44.47, lng: -73.21 }]);

  await pressButton('Map');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test.each([
  ['tick', { op: 'serviceItem.setDone', payload: { jobId: job.id, serviceItemId: serviceItem.id, done: true } }],
  ['status change', buildStatusChange(job.id, 'booked', 'collected')],
])('a %s re-renders only its own card', async (_description, change) => {
  const app = await renderJobs([job, buildJob({ number: 2, collectionAt: getDayTime(0) }), buildJob({ number: 3 })]);
  jest.mocked(JobQuickActions).mockClear();

  await saveChange(app, change);

  expect(jest.mocked(JobQuickActions).mock.calls.map(([props]) => props.job.id)).toEqual([job.id]);
});
