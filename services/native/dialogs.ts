import { Alert, type AlertButton } from 'react-native';

import type { DialogService } from '../types';

export const dialogs: DialogService = {
  showDialog: ({ title, message, buttons, cancelLabel = 'Cancel' }) =>
    new Promise((resolve) => {
      const cancelDialog = () => resolve(null);
      // Android assigns its neutral, negative and positive slots in this order. iOS positions Cancel by its style.
      const alertButtons: AlertButton[] = [
        { text: cancelLabel, style: 'cancel', onPress: cancelDialog },
        ...buttons.map<AlertButton>(({ label, value, isDestructive }) => ({
          text: label,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(value),
        })),
      ];
      Alert.alert(title, message, alertButtons, { cancelable: true, onDismiss: cancelDialog });
    }),
};
