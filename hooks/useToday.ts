import { addDays, startOfDay } from 'date-fns';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** Returns the start of the current local day. The reference changes only with the day or the time zone. */
export function useToday(): Date {
  const { appState, clock } = useServices();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let cancelTimer = startMidnightTimer();

      function startMidnightTimer(): () => void {
        const now = clock.getTime();
        return clock.startTimer(refreshDay, startOfDay(addDays(now, 1)).getTime() - now);
      }

      function refreshDay() {
        cancelTimer();
        cancelTimer = startMidnightTimer();
        onChange();
      }

      // Timers are suspended in the background, where the time zone can change too.
      const unsubscribe = appState.onChange(refreshDay);
      return () => {
        unsubscribe();
        cancelTimer();
      };
    },
    [appState, clock],
  );

  const dayStart = useSyncExternalStore(subscribe, () => startOfDay(clock.getTime()).getTime());
  return useMemo(() => new Date(dayStart), [dayStart]);
}
