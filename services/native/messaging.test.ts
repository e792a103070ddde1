import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Platform } from 'react-native';

import { messaging } from './messaging';

jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

const PLATFORM_RESULTS = Platform.select({ ios: ['sent', 'cancelled'], android: ['unknown'] });

beforeEach(() => sendSMSAsync.mockReset().mockResolvedValue({ result: PLATFORM_RESULTS[0] }));

test('the draft goes to the first number of the phone field', async () => {
  await messaging.composeText('(802) 555-0142; work 802-555-0199', 'Ready & waiting?');

  expect(sendSMSAsync).toHaveBeenCalledWith('8025550142', 'Ready & waiting?');
});

test.each(PLATFORM_RESULTS)('composeText resolves to the system result %s', async (result) => {
  sendSMSAsync.mockResolvedValue({ result });

  expect(await messaging.composeText('8025550142', 'Ready')).toBe(result);
});

test('a rejection of the native module resolves to failed', async () => {
  sendSMSAsync.mockRejectedValue(new Error('No messaging application available'));

  expect(await messaging.composeText('8025550142', 'Ready')).toBe('failed');
});

test('a phone field without a digit fails before the messaging app opens', async () => {
  const result = await messaging.composeText('ask at the desk', 'Ready');

  expect(result).toBe('failed');
  expect(sendSMSAsync).not.toHaveBeenCalled();
});

test('a device without telephony cannot send texts', async () => {
  isAvailableAsync.mockResolvedValue(false);

  expect(await messaging.canSendTexts()).toBe(false);
});
