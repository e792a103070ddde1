import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns';
import { RefreshControl } from 'react-native';

import { activateOrganization } from '../../store/slices/account';
import { buildChangeFeed, buildJob, buildNote, buildOrganization, USER_ID } from '../../tests/support/builders';
import { pressButton, pressControl } from '../../tests/support/renderApp';
import { COLLEAGUE, COLLEAGUE_ID, renderJobs } from '../../tests/support/renderJobs';
import { getDayTime } from '../../tests/support/schedule';
import { withholdResponse } from '../../tests/support/StubServer';

const ownJob = buildJob({ number: 1, collectionAt: getDayTime(0), assignedMechanicId: USER_ID });
const colleagueJob = buildJob({ number: 2, collectionAt: getDayTime(0), assignedMechanicId: COLLEAGUE_ID });
const tomorrowJob = buildJob({ number: 3, collectionAt: getDayTime(1) });

const listTexts = (pattern) => screen.queryAllByText(pattern).map(({ props }) => props.children);
const listJobNumbers = () => listTexts(/^#\d+$/);
const enterSearch = (text) => fireEvent.changeText(screen.getByLabelText('Search jobs'), text);

describe('filters', () => {
  test('Tomorrow replaces the jobs of today', async () => {
    await renderJobs([ownJob, tomorrowJob]);

    await pressControl('radio', 'Tomorrow');

    expect(listJobNumbers()).toEqual(['#3']);
  });

  test('a mechanic starts with their own jobs', async () => {
    await renderJobs([ownJob, colleagueJob], { role: 'mechanic' });

    expect(screen.getByRole('checkbox', { name: 'Me 1' })).toBeChecked();
    expect(listJobNumbers()).toEqual(['#1']);
  });

  test('a second chip adds the jobs of that mechanic', async () => {
    await renderJobs([ownJob, colleagueJob], { role: 'mechanic' });

    await pressControl('checkbox', 'Priya 1');

    expect(listJobNumbers()).toEqual(['#1', '#2']);
  });

  test('a selected member who is removed stops filtering the list', async () => {
    const app = await renderJobs([ownJob]);
    await pressControl('checkbox', 'Priya 0');

    await app.receiveChanges({ members: [{ ...COLLEAGUE, active: false }] });

    expect(listJobNumbers()).toEqual(['#1']);
  });

  test("the scope starts at the organization's default", async () => {
    await renderJobs([ownJob], { snapshot: { organization: buildOrganization({ defaultScope: 'customer' }) } });

    expect(screen.getByRole('button', { name: 'Scope Customer' })).toBeOnTheScreen();
    expect(listJobNumbers()).toEqual([]);
  });

  test('switching organization clears them', async () => {
    const organization = buildOrganization({ id: randomUUID() });
    const organizations = [buildOrganization(), organization].map((fields) => ({ ...fields, role: 'manager' }));
    const app = await renderJobs([], { organizations });
    const feed = buildChangeFeed({ organization });
    app.server.routes[`GET /orgs/${organization.id}/jobs`] = ({ params }) => (params.since ? withholdResponse() : feed);
    await pressControl('radio', 'Tomorrow');
    await pressControl('checkbox', 'Unassigned 0');

    await act(async () => app.getSession().store.dispatch(activateOrganization(organization.id)));

    expect(await screen.findByRole('radio', { name: 'Today' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Unassigned 0' })).not.toBeChecked();
  });
});

describe('jobs outside the range', () => {
  const earlierJob = buildJob({ number: 4, collectionAt: getDayTime(-2) });

  test('an earlier job is collapsed beside the empty state', async () => {
    await renderJobs([earlierJob]);

    expect(screen.getByRole('button', { name: 'Earlier, still open (1)' })).toBeCollapsed();
    expect(screen.getByText('No jobs in this range')).toBeOnTheScreen();
  });

  test('Earlier expands above the range', async () => {
    await renderJobs([ownJob, earlierJob]);

    await pressButton('Earlier, still open (1)');

    expect(listJobNumbers()).toEqual(['#4', '#1']);
  });

  test('Later expands below the next 14 days', async () => {
    await renderJobs([ownJob, buildJob({ number: 5, collectionAt: getDayTime(14) })]);
    await pressControl('radio', 'Next 14 days');

    await pressButton('Later (1)');

    expect(listJobNumbers()).toEqual(['#1', '#5']);
  });

  test('a job without a date is under Unscheduled', async () => {
    await renderJobs([ownJob, buildJob({ number: 6 })]);

    expect(listTexts(/^(#\d+|Unscheduled)$/)).toEqual(['#1', 'Unscheduled', '#6']);
  });
});

describe('search', () => {
  test('matches outside the filters follow those inside', async () => {
    await renderJobs([ownJob, { ...colleagueJob, bike: 'Trek' }, tomorrowJob]);

    enterSearch('brompton');

    expect(listTexts(/^(#\d+|Outside these filters)$/)).toEqual(['#1', 'Outside these filters', '#3']);
  });

  test('a match in a note shows its excerpt', async () => {
    await renderJobs([{ ...ownJob, notes: [buildNote({ body: 'Set up tubeless' })] }]);

    enterSearch('TUBE');

    expect(screen.getByText('Set up tubeless')).toBeOnTheScreen();
  });

  test('without a match it still offers History', async () => {
    await renderJobs([ownJob]);

    enterSearch('tandem');

    expect(screen.getByText('No open jobs match')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Search History/ })).toBeOnTheScreen();
  });

  test('the last row opens History with the same search', async () => {
    await renderJobs([buildJob({ status: 'delivered', completedAt: getDayTime(-1) })]);
    enterSearch('brompton');

    await pressButton(/^1 match in History/);

    expect(screen.getByLabelText('Search finished jobs')).toHaveDisplayValue('brompton');
  });
});

describe('empty range', () => {
  test('counts the jobs of the next 14 days', async () => {
    await renderJobs([tomorrowJob]);

    expect(screen.getByText('Nothing is booked for today. There is 1 job in the next 14 days.')).toBeOnTheScreen();
  });

  test('offers the jobs that the mechanic filter hides', async () => {
    await renderJobs([colleagueJob], { role: 'mechanic' });

    await pressButton('Show everyone’s jobs');

    expect(listJobNumbers()).toEqual(['#2']);
  });

  test('offers the jobs that the scope hides', async () => {
    await renderJobs([ownJob]);
    await pressButton('Scope All');
    await pressControl('radio', /^Customer/);

    await pressButton('Set scope to All');

    expect(listJobNumbers()).toEqual(['#1']);
  });

  test.each([
    ['manager', 2],
    ['mechanic', 0],
  ])('a %s has %i buttons that create a job', async (role, expectedCount) => {
    await renderJobs([], { role });

    expect(screen.queryAllByRole('button', { name: /^(New|Create) job$/ })).toHaveLength(expectedCount);
  });
});

describe('staying current', () => {
  test('Today moves on at midnight', async () => {
    const { services } = await renderJobs([ownJob, tomorrowJob]);

    await act(async () => services.clock.advanceTime(hoursToMilliseconds(12)));

    expect(listJobNumbers()).toEqual(['#3']);
  });

  test('Today moves on when the app returns to the foreground', async () => {
    const { services } = await renderJobs([ownJob, tomorrowJob]);
    await act(async () => services.appState.setForeground(false));
    services.clock.setTime(Date.parse(getDayTime(1)));

    await act(async () => services.appState.setForeground(true));

    expect(listJobNumbers()).toEqual(['#3']);
  });

  test('a pull to refresh that cannot reach the server says so', async () => {
    const app = await renderJobs([ownJob]);
    await app.setConnected(false);

    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(await screen.findByText('Could not sync')).toBeOnTheScreen();
  });
});
