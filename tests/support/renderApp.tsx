import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../app/App';
import type { Role, UserOrganization } from '../../domain/types';
import type { DialogRequest } from '../../services/types';
import { selectSyncError } from '../../store/selectors';
import { SessionManager } from '../../store/session/SessionManager';
import { activateOrganization } from '../../store/slices/account';
import type { ChangeFeed } from '../../types/api.generated';
import { createAppServices, type TestServices } from './appServices';
import { buildChangeFeed, buildMember, buildUser, USER_ID } from './builders';
import { type RouteHandler, StubServer, withholdResponse } from './StubServer';

type FeedFields = Parameters<typeof buildChangeFeed>[0];

interface RenderOptions {
  /** The role of the user, whose id is USER_ID. */
  role?: Role;
  /** The organization's jobs, customers, members and templates. */
  snapshot?: FeedFields;
  /** The organizations in GET /me. Defaults to that of `snapshot`. */
  organizations?: UserOrganization[];
  /** Adds or replaces handlers: `{ 'POST /orgs': () => organization }`. */
  routes?: Record<string, RouteHandler | undefined>;
  /** The date at which Jest's fake timers start. */
  now?: Date;
  /** Runs before the first render. */
  prepareServices?: (services: TestServices) => unknown;
}

/** POST /sync gets no response by default, so each saved change stays in the outbox and on screen. */
function createTestEnvironment({ role = 'manager', snapshot, organizations, routes }: RenderOptions) {
  let feed = buildChangeFeed({ members: [buildMember({ role })], ...snapshot });
  let resolveLongPoll: ((feed: ChangeFeed) => void) | undefined;
  const orgId = feed.organization.id;

  const server = new StubServer({
    'POST /auth/session': () => ({ token: 'token' }),
    'GET /me': () => ({ user: buildUser(), organizations: organizations ?? [{ ...feed.organization, role }] }),
    [`GET /orgs/${orgId}/jobs`]: ({ params }) =>
      params.timeoutSeconds && params.since === feed.cursor
        ? new Promise((resolve) => (resolveLongPoll = resolve))
        : feed,
    'POST /sync': withholdResponse,
    ...routes,
  });
  const services = createAppServices(server.handleRequest);

  return {
    orgId,
    server,
    services,

    /** Delivers another device's changes. The app does not pull while a POST /sync is open. */
    async receiveChanges(changes: FeedFields) {
      feed = buildChangeFeed({ organization: feed.organization, members: feed.members, ...changes });
      await act(async () => resolveLongPoll?.(feed));
    },

    async setConnected(isConnected: boolean) {
      server.isReachable = isConnected;
      await act(async () => services.network.setConnected(isConnected));
    },

    /** Makes the next dialog resolve as if the user pressed the button with `label`. */
    answerNextDialog(label: string) {
      services.dialogs.showDialog.mockImplementationOnce(async ({ title, buttons }: DialogRequest<unknown>) => {
        const button = buttons.find((candidate) => candidate.label === label);
        if (!button) throw new Error(`dialog "${title}" has no button with label "${label}"`);
        return button.value;
      });
    },
  };
}

/** Renders the whole app with a stored session and no active organization, and waits for its first screen. */
export async function launchApp(options: RenderOptions = {}) {
  // The navigator, lists and toasts update state from timers, which must not run outside `act`.
  jest.useFakeTimers({ now: options.now });
  const environment = createTestEnvironment(options);
  await environment.services.credentials.write({ token: 'token', userId: USER_ID });
  await options.prepareServices?.(environment.services);

  const restoreSession = jest.spyOn(SessionManager.prototype, 'restoreSession');
  render(<App services={environment.services} />);
  const sessionManager = restoreSession.mock.contexts[0] as SessionManager;
  restoreSession.mockRestore();
  await screen.findAllByRole('heading');

  function getSession() {
    const state = sessionManager.getState();
    if (state.status !== 'signedIn') throw new Error(`session status is ${state.status}, expected signedIn`);
    return state.session;
  }

  return { ...environment, getSession, listOutboxEntries: () => getSession().store.getState().outbox.entries };
}

/** Renders the whole app on the Jobs tab, and waits for the result of the first pull. */
export async function renderApp(options: RenderOptions = {}) {
  const app = await launchApp(options);
  const { store } = app.getSession();
  await act(async () => store.dispatch(activateOrganization(app.orgId)));
  await waitFor(() => expect(selectSyncError(store.getState())).toBeDefined());
  return app;
}

/** Waits for the control, presses it, and flushes the promises that its handler starts. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

/** Both presses arrive before the next render. */
export async function pressButtonTwice(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
