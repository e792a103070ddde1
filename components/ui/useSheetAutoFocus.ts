import { useEffect } from 'react';

import { motion } from './theme';

const FOCUS_DELAY_MS = motion.durationMs + 100;

/** Focuses a form field once its Sheet has opened. `autoFocus` would do so while the sheet is still below the screen. */
export function useSheetAutoFocus<Name extends string>(setFocus: (fieldName: Name) => void, fieldName: Name): void {
  useEffect(() => {
    const timer = setTimeout(() => setFocus(fieldName), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [setFocus, fieldName]);
}
