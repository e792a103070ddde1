import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember, ORG_ID, USER_ID } from '../../tests/support/builders';
import { pressButton } from '../../tests/support/renderApp';
import { renderSettings } from '../../tests/support/renderSettings';
import { ErrorResponse } from '../../tests/support/StubServer';

const MEMBERS_ROUTE = `GET /orgs/${ORG_ID}/members`;

function openDeleteAccount(otherMembers = []) {
  const routes = { [MEMBERS_ROUTE]: () => ({ members: [buildMember(), ...otherMembers] }), 'DELETE /me': () => '' };
  return renderSettings([/^Profile/, /^Delete account/], { routes });
}

async function submitPassword() {
  fireEvent.changeText(await screen.findByLabelText('Your password'), 'password');
  await pressButton('Delete my account');
}

test('the only manager of a team must first promote someone', async () => {
  await openDeleteAccount([buildMember({ userId: 'sam', role: 'mechanic' })]);

  expect(await screen.findByText(/Make someone else a manager first/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('the confirmation names an organization whose last other member has just left', async () => {
  const { server, services } = await openDeleteAccount([buildMember({ userId: 'sam' })]);
  await screen.findByText(/^You leave the team/);
  server.routes[MEMBERS_ROUTE] = () => ({ members: [buildMember()] });

  await submitPassword();

  expect(services.dialogs.showDialog.mock.lastCall[0].message).toMatch(/^Canal Street Cycles is deleted too/);
});

test('a cancelled confirmation deletes nothing', async () => {
  const { server } = await openDeleteAccount();

  await submitPassword();

  expect(server.listRequests('DELETE /me')).toEqual([]);
});

test('deletion signs out and removes the stored data', async () => {
  const app = await openDeleteAccount();
  app.answerNextDialog('Delete');

  await submitPassword();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(app.services.storage.listKeys(USER_ID)).toEqual([]);
});

test('the stored data is removed when a 401 ends the session before the response arrives', async () => {
  const app = await openDeleteAccount();
  app.server.routes['DELETE /me'] = async () => {
    app.server.routes[`GET /orgs/${ORG_ID}/jobs`] = () => new ErrorResponse(401, 'UNAUTHENTICATED');
    await app.getSession().sync.syncNow();
    return '';
  };
  app.answerNextDialog('Delete');

  await submitPassword();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(app.services.storage.listKeys(USER_ID)).toEqual([]);
});
