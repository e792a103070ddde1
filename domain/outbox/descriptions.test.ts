import {
  buildJob,
  buildJobCreate,
  buildNotice,
  buildServiceItem,
  buildStatusChange,
  buildWorkspace,
  CREATED_AT,
  USER_ID,
} from '../../tests/support/builders';
import { describeChange, formatLostValue, formatNoticeTitle } from './descriptions';

const serviceItem = buildServiceItem({ title: 'Index gears' });
const job = buildJob({ serviceItems: [serviceItem] });
const context = { workspace: buildWorkspace({ jobs: [job] }), today: new Date(CREATED_AT) };

test('a new job lists its filled fields and its service items', () => {
  const change = buildJobCreate({
    bike: 'Tern GSD',
    address: '',
    lat: null,
    assignedMechanicId: USER_ID,
    serviceItems: [serviceItem],
  });

  expect(describeChange(change, context).text).toBe('Bike: Tern GSD\nMechanic: Mia Okafor\n• Index gears');
});

test('a change keeps its typed text without a workspace', () => {
  const change = buildJobCreate({ requirements: 'Go tubeless', assignedMechanicId: USER_ID });

  const { text } = describeChange(change, { ...context, workspace: undefined });

  expect(text).toBe('Requirements: Go tubeless\nMechanic: A team member');
});

test('a status change names both statuses', () => {
  expect(describeChange(buildStatusChange(job.id, 'collected', 'in_progress'), context).text).toBe(
    'Collected to In progress',
  );
});

test('serviceItem.setDone names its item', () => {
  const payload = { jobId: job.id, serviceItemId: serviceItem.id, done: true };

  expect(describeChange({ op: 'serviceItem.setDone', payload }, context)).toEqual({
    title: 'Checklist item ticked',
    text: 'Index gears',
  });
});

test('a notice title uses the label of its field', () => {
  expect(formatNoticeTitle(buildNotice({ field: 'dropoffAt' }))).toBe('Your change to drop-off time was overwritten');
});

test('a lost value that cleared its field has text', () => {
  expect(formatLostValue(buildNotice({ lostValues: { requirements: '' } }), context)).toBe('Left empty');
});
