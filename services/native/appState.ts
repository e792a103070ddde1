import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateService } from '../coreServices';

/** iOS reports `inactive` behind a permission prompt or Control Center, where timers and requests still run. */
const isForegroundStatus = (status: AppStateStatus) => status !== 'background';

export const appState: AppStateService = {
  isForeground: () => isForegroundStatus(AppState.currentState),

  onChange(listener) {
    let wasForeground = appState.isForeground();
    const subscription = AppState.addEventListener('change', (status) => {
      const isForeground = isForegroundStatus(status);
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
