import type { MessagingService } from '../../services/messaging';
import { getDialableNumber } from '../../services/native/links';
import { openUrl } from './openUrl';

/** expo-sms is unavailable in a browser. An `sms:` link reports no result, like the messaging app on Android. */
export const messaging: MessagingService = {
  canSendTexts: async () => true,

  async composeText(phone, body) {
    const number = getDialableNumber(phone);
    if (number === null) return 'failed';
    await openUrl(`sms:${number}?body=${encodeURIComponent(body)}`);
    return 'unknown';
  },
};
