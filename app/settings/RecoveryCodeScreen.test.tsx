import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../tests/support/renderApp';
import { renderSettings } from '../../tests/support/renderSettings';

test('the new code appears after the password is confirmed', async () => {
  const routes = { 'POST /me/recovery-code': () => ({ recoveryCode: 'ABCD-EFGH' }) };
  await renderSettings([/^Profile/, /^New recovery code/], { routes });
  fireEvent.changeText(screen.getByLabelText('Your password'), 'password');

  await pressButton('Create new code');

  expect(await screen.findByText('ABCD-EFGH')).toBeOnTheScreen();
});
