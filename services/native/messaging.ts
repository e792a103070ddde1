import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

import type { MessagingService } from '../messaging';
import { getDialableNumber } from './links';

export const messaging: MessagingService = {
  canSendTexts: isAvailableAsync,

  async composeText(phone, body) {
    const number = getDialableNumber(phone);
    if (number === null) return 'failed';
    try {
      return (await sendSMSAsync(number, body)).result;
    } catch {
      // Android has no default messaging app, or iOS could not send the message.
      return 'failed';
    }
  },
};
