import type { NetworkService } from '../../services/coreServices';

export const network: NetworkService = {
  onChange(listener) {
    const reportState = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};
