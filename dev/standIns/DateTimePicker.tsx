import { format, parse } from 'date-fns';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { fontFamilies, radii, spacing, typography, useTheme } from '../../components/ui/theme';
import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { MonthCalendar } from './MonthCalendar';

const TIME_FORMAT = 'HH:mm';

function PickerForm({ mode, initialValue, onConfirm }: DateTimePickerProps) {
  const { colors, scheme } = useTheme();
  const [day, setDay] = useState(initialValue);
  const [time, setTime] = useState(format(initialValue, TIME_FORMAT));

  return (
    <>
      <MonthCalendar selectedDay={day} onSelect={setDay} />
      <View style={styles.footer}>
        {mode === 'datetime' && (
          <input
            type="time"
            aria-label="Time"
            value={time}
            onChange={(event) => setTime(event.target.value)}
            style={{
              colorScheme: scheme,
              paddingInline: spacing.lg,
              border: `1px solid ${colors.inputBorder}`,
              borderRadius: radii.button,
              background: colors.background,
              color: colors.text,
              fontFamily: fontFamilies.medium,
              fontSize: typography.body.fontSize,
            }}
          />
        )}
        <Button
          label="Done"
          disabled={time === ''}
          onPress={() => onConfirm(parse(time, TIME_FORMAT, day))}
          style={styles.button}
        />
      </View>
    </>
  );
}

/** The native picker draws nothing in a browser. This one has the layout of the inline picker of iOS. */
export function DateTimePicker(props: DateTimePickerProps) {
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <PickerForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
