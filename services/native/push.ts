import type { PushService } from '../coreServices';

/** The app has no push vendor, so no message arrives. Changes come through the long poll and on foreground. */
export const push: PushService = {
  register: async () => {},
  onMessage: () => () => {},
};
