import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { DialogRequest } from '../services/types';

export const DISCARD_DIALOG: DialogRequest<true> = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  buttons: [{ label: 'Discard', value: true, isDestructive: true }],
  cancelLabel: 'Keep editing',
};

/** Asks before the screen is removed while `isDirty`. After a save, call `skipConfirmation` and then navigate. */
export function useDiscardConfirmation(isDirty: boolean) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isSkippedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSkippedRef.current || (await dialogs.showDialog(DISCARD_DIALOG))) navigation.dispatch(data.action);
  });

  const skipConfirmation = useCallback(() => {
    isSkippedRef.current = true;
  }, []);

  return { skipConfirmation };
}
