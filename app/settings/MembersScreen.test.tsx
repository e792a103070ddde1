import { screen } from '@testing-library/react-native';

import { buildJob, buildMember, CREATED_AT, ORG_ID } from '../../tests/support/builders';
import { pressButton, pressControl } from '../../tests/support/renderApp';
import { renderSettings } from '../../tests/support/renderSettings';
import { ErrorResponse } from '../../tests/support/StubServer';

const mia = buildMember();
const sam = buildMember({ userId: 'sam', displayName: 'Sam Reed', role: 'mechanic' });
const invite = { id: 'invite', orgId: ORG_ID, code: 'ABCD2345', role: 'mechanic', expiresAt: CREATED_AT };
const INVITES_PATH = `/orgs/${ORG_ID}/invites`;
const SAM_PATH = `/orgs/${ORG_ID}/members/sam`;

function openMembers(routes = {}) {
  const jobs = [
    buildJob({ assignedMechanicId: 'sam' }),
    buildJob({ assignedMechanicId: 'sam', status: 'delivered', completedAt: CREATED_AT }),
  ];
  return renderSettings([/^Members/], {
    snapshot: { members: [mia, sam], jobs },
    routes: { [`GET ${INVITES_PATH}`]: () => ({ invites: [invite] }), ...routes },
  });
}

test('a new invite shows its code and the chosen role', async () => {
  await openMembers({ [`POST ${INVITES_PATH}`]: ({ body }) => ({ ...invite, ...body, code: 'WXYZ6789' }) });
  await pressButton('Invite a member');

  await pressButton(/^Manager, /);

  expect(await screen.findByText('WXYZ-6789')).toBeOnTheScreen();
  expect(screen.getByText('Manager invite')).toBeOnTheScreen();
});

test('an invite requested offline says that it needs a connection', async () => {
  const app = await openMembers();
  await app.setConnected(false);
  await pressButton('Invite a member');

  await pressButton(/^Mechanic, /);

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
});

test('Share sends the code with the name of the organization', async () => {
  const { services } = await openMembers();
  await pressButton(/^ABCD-2345/);

  await pressButton('Share');

  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/Canal Street Cycles.*ABCD-2345/));
});

test('a revoked invite leaves the list', async () => {
  const app = await openMembers({ [`DELETE ${INVITES_PATH}/invite`]: () => '' });
  await pressButton(/^ABCD-2345/);
  app.server.routes[`GET ${INVITES_PATH}`] = () => ({ invites: [] });
  app.answerNextDialog('Revoke');

  await pressButton('Revoke invite');

  expect(await screen.findByText('No open invites')).toBeOnTheScreen();
});

test('a confirmed role change is sent', async () => {
  const app = await openMembers({ [`PATCH ${SAM_PATH}`]: () => sam });
  await pressButton(/^Sam Reed/);
  app.answerNextDialog('Change role');

  await pressControl('radio', /^Manager/);

  expect(app.server.listRequests(`PATCH ${SAM_PATH}`)).toMatchObject([{ body: { role: 'manager' } }]);
});

test('removal asks first, with the count of open jobs', async () => {
  const { server, services } = await openMembers({ [`DELETE ${SAM_PATH}`]: () => '' });
  await pressButton(/^Sam Reed/);

  await pressButton('Remove member');

  expect(services.dialogs.showDialog.mock.lastCall[0].message).toMatch(/^1 open job will be unassigned/);
  expect(server.listRequests(`DELETE ${SAM_PATH}`)).toEqual([]);
});

test('a refused removal shows the reason', async () => {
  const app = await openMembers({ [`DELETE ${SAM_PATH}`]: () => new ErrorResponse(409, 'LAST_MANAGER') });
  await pressButton(/^Sam Reed/);
  app.answerNextDialog('Remove');

  await pressButton('Remove member');

  expect(await screen.findByText(/needs at least one manager/)).toBeOnTheScreen();
});

test('the only manager can neither leave nor become a mechanic', async () => {
  await openMembers();

  await pressButton(/^Mia Okafor/);

  expect(screen.getByRole('button', { name: 'Leave organization' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: /^Mechanic/ })).toBeDisabled();
});

test('a demotion returns the user to Settings', async () => {
  const app = await openMembers();

  await app.receiveChanges({ members: [{ ...mia, role: 'mechanic' }] });

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
