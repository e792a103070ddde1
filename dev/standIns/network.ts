import type { NetworkService } from '../../services/coreServices';
import { AIRPLANE_MODE_KEY } from './pageContract';

export const network: NetworkService = {
  onChange(listener) {
    const reportState = () => listener(navigator.onLine && !localStorage.getItem(AIRPLANE_MODE_KEY));
    const subscription = new AbortController();
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};
