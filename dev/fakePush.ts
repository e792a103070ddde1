import type { PushMessage, PushService } from '../services/coreServices';

declare global {
  /** Emits a test event. Call it from the console of the browser or of React Native DevTools. */
  var emitPushMessage: (message: PushMessage) => void;
}

const listeners = new Set<(message: PushMessage) => void>();

export const fakePush: PushService = {
  async register() {
    globalThis.emitPushMessage = (message) => listeners.forEach((listener) => listener(message));
  },
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
