import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  initialValue: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** The picker is open while it is mounted, and either callback must unmount it. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
