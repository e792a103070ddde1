import { fireEvent, screen } from '@testing-library/react-native';

import { buildOrganization } from '../../tests/support/builders';
import { launchApp, pressButton } from '../../tests/support/renderApp';
import { ErrorResponse } from '../../tests/support/StubServer';

async function fillForm(code, response = { ...buildOrganization(), role: 'mechanic' }) {
  const app = await launchApp({ organizations: [], routes: { 'POST /invites/accept': () => response } });
  await pressButton('Enter invite code');
  fireEvent.changeText(screen.getByLabelText('Invite code'), code);
  return app;
}

test('a pasted code joins the organization', async () => {
  const { server } = await fillForm(' abcd-2345 ');

  await pressButton('Join');

  expect(server.listRequests('POST /invites/accept')).toMatchObject([{ body: { code: 'ABCD2345' } }]);
  expect(await screen.findByRole('tab', { name: 'Jobs' })).toBeSelected();
});

test('an incomplete code is refused beside the field', async () => {
  await fillForm('ABC');

  await pressButton('Join');

  expect(screen.getByText('Enter all 8 characters of the code.')).toBeOnTheScreen();
});

test('a code that the server rejects is explained and kept', async () => {
  await fillForm('ABCD2345', new ErrorResponse(400, 'INVALID_INVITE_CODE'));

  await pressButton('Join');

  expect(screen.getByText(/wrong, used or expired/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ABCD2345')).toBeOnTheScreen();
});
