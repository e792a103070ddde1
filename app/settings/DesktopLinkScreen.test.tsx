import { fireEvent, screen } from '@testing-library/react-native';

import { CREATED_AT, ORG_ID, USER_ID } from '../../tests/support/builders';
import { pressButton } from '../../tests/support/renderApp';
import { renderSettings } from '../../tests/support/renderSettings';

const TOKENS_PATH = `/orgs/${ORG_ID}/api-tokens`;
const apiToken = { id: 'desk', name: 'Front desk', userId: USER_ID, createdAt: CREATED_AT, lastUsedAt: null };

function openDesktopLink(routes = {}) {
  return renderSettings([/^Desktop link/], {
    routes: { [`GET ${TOKENS_PATH}`]: () => ({ apiTokens: [apiToken] }), ...routes },
  });
}

test('a new token is shown once', async () => {
  await openDesktopLink({ [`POST ${TOKENS_PATH}`]: () => ({ ...apiToken, token: 'secret-value' }) });
  await pressButton('New token');
  fireEvent.changeText(screen.getByLabelText('Token name'), 'Front desk');
  await pressButton('Create token');
  await screen.findByText('secret-value');

  await pressButton('I have saved it');
  await pressButton('New token');

  expect(screen.queryByText('secret-value')).not.toBeOnTheScreen();
});

test('a confirmed revocation is sent', async () => {
  const app = await openDesktopLink({ [`DELETE ${TOKENS_PATH}/desk`]: () => '' });
  app.answerNextDialog('Revoke');

  await pressButton('Revoke Front desk');

  expect(app.server.listRequests(`DELETE ${TOKENS_PATH}/desk`)).toHaveLength(1);
});

test('a list that failed offline loads on reconnection', async () => {
  const app = await renderSettings([], { routes: { [`GET ${TOKENS_PATH}`]: () => ({ apiTokens: [apiToken] }) } });
  await app.setConnected(false);
  await pressButton(/^Desktop link/);
  await screen.findByText(/^Tokens could not be loaded/);

  await app.setConnected(true);

  expect(await screen.findByText('Front desk')).toBeOnTheScreen();
});
