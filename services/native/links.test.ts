import { Platform } from 'react-native';

import { createLinkService } from './links';

const DIRECTIONS_URL = Platform.select({
  ios: 'https://maps.apple.com/?daddr=',
  android: 'https://www.google.com/maps/dir/?api=1&destination=',
});

const openUrl = jest.fn(async () => true);
const openSettings = jest.fn(async () => {});
const links = createLinkService(openUrl, openSettings);

beforeEach(() => openUrl.mockClear());

test.each([
  ['(802) 555-0142', 'tel:8025550142'],
  ['+1 802.555.0142', 'tel:+18025550142'],
  ['(+1) 802 555 0142', 'tel:+18025550142'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['802-555-0142 ext. 12', 'tel:8025550142'],
  ['802-555-0142 / 802-555-0199', 'tel:8025550142'],
  ['+49 (0)6221/123456', 'tel:+496221123456'],
  ['Home 802-555-0142, work 802-555-0199', 'tel:8025550142'],
])('the phone number "%s" opens %s', async (phone, expectedUrl) => {
  await links.openDialer(phone);

  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('a phone number without a digit resolves to false', async () => {
  expect(await links.openDialer('ask at the desk')).toBe(false);
});

test('a cancelled call prompt resolves to false', async () => {
  openUrl.mockRejectedValueOnce(new Error('Unable to open URL'));

  expect(await links.openDialer('8025550142')).toBe(false);
});

test("directions lead to the pin in the platform's navigation app", async () => {
  await links.openDirections({ address: 'Greenwich', lat: 51.4779, lng: 0 });

  expect(openUrl).toHaveBeenCalledWith(`${DIRECTIONS_URL}51.4779%2C0`);
});

test('directions without a pin lead to the encoded address', async () => {
  await links.openDirections({ address: 'Café #2 & Co', lat: null, lng: null });

  expect(openUrl).toHaveBeenCalledWith(`${DIRECTIONS_URL}Caf%C3%A9%20%232%20%26%20Co`);
});

test('an email address cannot add parameters to the mailto URL', async () => {
  await links.openEmail('nora@example.com?subject=Hi');

  expect(openUrl).toHaveBeenCalledWith('mailto:nora@example.com%3Fsubject%3DHi');
});

test('a failure to open the system settings resolves to false', async () => {
  openSettings.mockRejectedValueOnce(new Error('Unable to open app settings'));

  expect(await links.openSettings()).toBe(false);
});
