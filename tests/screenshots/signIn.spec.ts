import { CREDENTIALS_KEY } from '../../dev/standIns/pageContract';
import { openSignInPage } from '../support/browser/signInPages';
import { buildRegistration } from '../support/workshop';
import { fillField, pressButtons, waitForText } from './controls';
import { captureState, test } from './fixtures';
import { MANAGER_NAME } from './sample';

test('sign-in screen and pages', async ({ workshop, openDevice }) => {
  const { page } = await openDevice();
  await waitForText(page, 'Sign in');
  await captureState(page, 'app');
  const popup = await openSignInPage(page);
  await captureState(page, 'app-waiting');
  await waitForText(popup, 'Welcome back');
  await captureState(popup, 'page');
  await fillField(popup, 'Email', workshop.manager.email);
  await fillField(popup, 'Password', 'wrong password');
  await pressButtons(popup, 'Sign in');
  await waitForText(popup, 'don’t match');
  await captureState(popup, 'page-rejected');
  await popup.getByRole('link', { name: 'Forgot your password?' }).click();
  await waitForText(popup, 'Reset your password');
  await captureState(popup, 'recover');
  await pressButtons(popup, 'Reset password');
  await waitForText(popup, 'Enter your recovery code.');
  await captureState(popup, 'recover-invalid');
});

test('registration pages', async ({ urls, openDevice }) => {
  const popup = await openSignInPage((await openDevice()).page);
  await popup.getByRole('link', { name: 'Create an account' }).click();
  await waitForText(popup, 'Create your account');
  await captureState(popup, 'register');
  await pressButtons(popup, 'Create account');
  await waitForText(popup, 'Enter an email');
  await captureState(popup, 'register-invalid');
  const { displayName, email, password } = buildRegistration(MANAGER_NAME);
  await fillField(popup, 'Your name', displayName);
  await fillField(popup, 'Email', email);
  await fillField(popup, 'Password', password);
  await pressButtons(popup, 'Create account');
  await waitForText(popup, 'Save your recovery code');
  await captureState(popup, 'recovery-code');
  await popup.goto(`${urls.apiUrl}/auth/authorize`);
  await captureState(popup, 'invalid-link');
});

test('revoked and unreadable sessions', async ({ workshop, openDevice }) => {
  const { manager } = workshop;
  const { page } = await openDevice({ user: manager });
  await manager.api.sendRequest('POST', '/me/password', {
    currentPassword: manager.password,
    newPassword: 'another long password',
  });
  await page.reload();
  await waitForText(page, 'You were signed out');
  await captureState(page, 'app-expired');
  await page.evaluate((key) => localStorage.setItem(key, 'invalid JSON'), CREDENTIALS_KEY);
  await page.reload();
  await waitForText(page, 'Your work could not be opened');
  await captureState(page, 'app-unreadable');
});
