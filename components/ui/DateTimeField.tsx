import { startOfDay, startOfHour, startOfMinute } from 'date-fns';
import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { formatDateTime, formatRelativeDay } from '../../domain/dateFormat';
import { PickerField } from './PickerField';

const MODES = {
  date: { formatValue: formatRelativeDay, truncateValue: (date: Date) => startOfDay(date) },
  datetime: { formatValue: formatDateTime, truncateValue: (date: Date) => startOfMinute(date) },
};

interface DateTimeFieldProps {
  label: string;
  mode: keyof typeof MODES;
  value: Date | null;
  placeholder?: string;
  error?: string;
  /** Receives local midnight in `date` mode, and null when the user clears the field. */
  onChange: (value: Date | null) => void;
}

export function DateTimeField({ label, mode, value, placeholder = 'Not set', error, onChange }: DateTimeFieldProps) {
  const { clock, DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { formatValue, truncateValue } = MODES[mode];

  function handleConfirm(date: Date) {
    setIsOpen(false);
    onChange(truncateValue(date));
  }

  return (
    <>
      <PickerField
        label={label}
        icon="calendar-outline"
        valueText={value ? formatValue(value, clock.getTime()) : undefined}
        placeholder={placeholder}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          mode={mode}
          initialValue={value ?? startOfHour(clock.getTime())}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
