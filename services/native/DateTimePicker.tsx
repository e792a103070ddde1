import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { useTheme } from '../../components/ui/theme';
import type { DateTimePickerComponent, DateTimePickerProps } from '../dateTimePicker';

function IosPicker({ title, mode, initialValue, onConfirm, onCancel }: DateTimePickerProps) {
  const { colors, scheme } = useTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet title={title} isContentDraggable={false} onClose={onCancel}>
      <SystemPicker
        mode={mode}
        display="inline"
        value={value}
        accentColor={colors.primary}
        themeVariant={scheme}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(value)} />
    </Sheet>
  );
}

/** Resolves to null when the user cancels. Each dialog keeps the part of `value` that it does not show. */
function openAndroidDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no `datetime` mode, so it asks for the date and then for the time. */
function AndroidPicker({ mode, initialValue, onConfirm, onCancel }: DateTimePickerProps) {
  const reportResult = useEffectEvent((value: Date | null) => (value ? onConfirm(value) : onCancel()));
  const requestValue = useEffectEvent(async () => {
    const date = await openAndroidDialog('date', initialValue);
    return date && mode === 'datetime' ? openAndroidDialog('time', date) : date;
  });

  useEffect(() => {
    void requestValue().then((value) => reportResult(value));
  }, []);

  return null;
}

export const DateTimePicker: DateTimePickerComponent = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
