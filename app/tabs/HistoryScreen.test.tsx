import { act, fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import { buildJob, buildNote, buildStatusChange, ORG_ID } from '../../tests/support/builders';
import { pressButton, pressButtonTwice, pressControl } from '../../tests/support/renderApp';
import { COLLEAGUE_ID, renderJobs } from '../../tests/support/renderJobs';
import { getDayTime } from '../../tests/support/schedule';
import { ErrorResponse, withholdResponse } from '../../tests/support/StubServer';

const HISTORY_ROUTE = `GET /orgs/${ORG_ID}/history`;

const buildFinishedJob = (number, dayOffset, fields = {}) =>
  buildJob({ number, status: 'delivered', completedAt: getDayTime(dayOffset), ...fields });

const todayJob = buildFinishedJob(3, 0);
const lastMonthJob = buildFinishedJob(2, -20, { assignedMechanicId: COLLEAGUE_ID });
const uncachedJob = buildFinishedJob(1, -1000, { notes: [buildNote({ body: 'Fitted a dynamo' })] });

/** Pages through `jobs` without filtering them. The cursor is an index. */
const serveJobs =
  (jobs) =>
  ({ params }) => {
    const startIndex = Number(params.cursor ?? 0);
    const endIndex = startIndex + params.limit;
    return { jobs: jobs.slice(startIndex, endIndex), nextCursor: endIndex < jobs.length ? String(endIndex) : null };
  };

/** The first pass ends the debounce, and the second delivers the response to the request that it starts. */
async function flushRequests() {
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function openHistory(cachedJobs, handler = serveJobs(cachedJobs)) {
  const app = await renderJobs(cachedJobs, { routes: { [HISTORY_ROUTE]: handler } });
  await pressControl('tab', 'History');
  await flushRequests();
  return app;
}

// The list mounts only its first rows, so its data is read instead.
const getList = () => screen.UNSAFE_getByType(SectionList);
const listJobNumbers = () => getList().props.sections.flatMap(({ data }) => data.map(({ number }) => number));
const enterSearch = (text) => fireEvent.changeText(screen.getByLabelText('Search finished jobs'), text);

async function scrollToEnd() {
  await act(async () => fireEvent(getList(), 'endReached'));
  await flushRequests();
}

test('cached jobs show newest first, by day, before the server answers', async () => {
  await openHistory([lastMonthJob, todayJob, buildJob({ number: 4 })], withholdResponse);

  expect(listJobNumbers()).toEqual([3, 2]);
  expect(screen.getByRole('heading', { name: /^Today · / })).toBeOnTheScreen();
});

test('a double tap on a row opens one screen', async () => {
  await openHistory([todayJob]);
  await pressButtonTwice(/Nora Whitfield/);

  await pressButton('Back');

  expect(screen.getByLabelText('Search finished jobs')).toBeOnTheScreen();
});

test('scrolling past the cache lists every job once, in order', async () => {
  const jobs = Array.from({ length: 120 }, (_, index) => buildFinishedJob(index + 1, -index));
  await openHistory([...jobs.slice(0, 60), jobs[110]], serveJobs(jobs));

  await scrollToEnd();
  await scrollToEnd();

  expect(listJobNumbers()).toEqual(jobs.map(({ number }) => number));
});

test('scrolling reaches every cached job without the server', async () => {
  const jobs = Array.from({ length: 70 }, (_, index) => buildFinishedJob(index + 1, -index));
  await openHistory(jobs, withholdResponse);

  await scrollToEnd();

  expect(listJobNumbers()).toHaveLength(70);
});

test('typing sends one request, for the final text', async () => {
  const { server } = await openHistory([todayJob]);

  enterSearch('dyn');
  await act(() => jest.advanceTimersByTimeAsync(100));
  enterSearch('dynamo');
  await flushRequests();

  expect(server.listRequests(HISTORY_ROUTE).map(({ params }) => params.search)).toEqual(['', 'dynamo']);
});

test('an older job found by a note shows its excerpt', async () => {
  await openHistory([todayJob], serveJobs([uncachedJob]));

  enterSearch('dynamo');
  await flushRequests();

  expect(listJobNumbers()).toEqual([1]);
  expect(screen.getByText('Fitted a dynamo')).toBeOnTheScreen();
});

test('a date preset filters the cache and the request', async () => {
  const { server } = await openHistory([todayJob, lastMonthJob]);
  await pressButton('Date Any time');

  await pressControl('radio', 'Last 7 days');
  await flushRequests();

  expect(listJobNumbers()).toEqual([3]);
  expect(server.listRequests(HISTORY_ROUTE).at(-1).params.completedFrom).toBe(getDayTime(-6, 0, 0));
});

describe('custom range', () => {
  async function enterRange(firstDayOffset, lastDayOffset) {
    const { services } = await openHistory([todayJob, lastMonthJob]);
    await pressButton('Date Any time');
    for (const [label, dayOffset] of [
      [/^First day/, firstDayOffset],
      [/^Last day/, lastDayOffset],
    ]) {
      await pressButton(label);
      const [{ onConfirm }] = services.DateTimePicker.mock.lastCall;
      act(() => onConfirm(new Date(getDayTime(dayOffset))));
    }
  }

  test('a single day lists the jobs of that day', async () => {
    await enterRange(-20, -20);

    await pressButton('Show this range');

    expect(listJobNumbers()).toEqual([2]);
  });

  test('a last day before the first is refused', async () => {
    await enterRange(0, -20);

    expect(screen.getByText('The last day cannot be before the first.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show this range' })).toBeDisabled();
  });
});

test('a mechanic chip filters the cache and the request', async () => {
  const { server } = await openHistory([todayJob, lastMonthJob]);

  await pressControl('checkbox', 'Priya');
  await flushRequests();

  expect(listJobNumbers()).toEqual([2]);
  expect(server.listRequests(HISTORY_ROUTE).at(-1).params.mechanicIds).toBe(COLLEAGUE_ID);
});

test('Clear filters brings back the jobs that a filter hides', async () => {
  await openHistory([todayJob]);
  await pressControl('checkbox', 'Priya');

  await pressButton('Clear filters');

  expect(listJobNumbers()).toEqual([3]);
});

test.each([
  ['reopened', buildStatusChange(todayJob.id, 'delivered', 'in_progress')],
  ['deleted', { op: 'job.delete', payload: { jobId: todayJob.id } }],
])('a job %s on this device leaves at once', async (_description, change) => {
  const app = await openHistory([todayJob, lastMonthJob]);

  await act(() => app.getSession().sync.saveChanges([change]));

  expect(listJobNumbers()).toEqual([2]);
});

test('without finished jobs it says how jobs get here', async () => {
  await openHistory([]);

  expect(screen.getByText('No finished jobs yet')).toBeOnTheScreen();
});

test('an offline search says that older jobs need a connection', async () => {
  const app = await openHistory([todayJob]);
  await app.setConnected(false);

  enterSearch('brompton');
  await flushRequests();

  expect(listJobNumbers()).toEqual([3]);
  expect(screen.getByText(/Older ones need a connection/)).toBeOnTheScreen();
});

test('a search that failed offline runs again on reconnection', async () => {
  const app = await openHistory([], serveJobs([uncachedJob]));
  await app.setConnected(false);
  enterSearch('dynamo');
  await flushRequests();

  await app.setConnected(true);
  await flushRequests();

  expect(listJobNumbers()).toEqual([1]);
});

test('Try again repeats a request that the server failed', async () => {
  const { server } = await openHistory([todayJob], () => new ErrorResponse(500, 'INTERNAL_ERROR'));
  server.routes[HISTORY_ROUTE] = serveJobs([todayJob, uncachedJob]);

  await pressButton('Try again');
  await flushRequests();

  expect(listJobNumbers()).toEqual([3, 1]);
});
