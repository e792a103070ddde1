import { useState } from 'react';
import { useController } from 'react-hook-form';

import type { JobFormInput } from '../../domain/booking/jobForm';
import { useMember } from '../../hooks/useStore';
import { MechanicPickerSheet } from '../members/MechanicPickerSheet';
import { DateTimeField } from '../ui/DateTimeField';
import { FormSection } from '../ui/FormSection';
import { PickerField } from '../ui/PickerField';

interface EventFieldProps {
  name: 'collectionAt' | 'dropoffAt';
  label: string;
}

function EventField({ name, label }: EventFieldProps) {
  const { value, onChange } = useController<JobFormInput, typeof name>({ name }).field;
  return (
    <DateTimeField
      label={label}
      mode="datetime"
      value={value === null ? null : new Date(value)}
      onChange={(date) => onChange(date && date.toISOString())}
    />
  );
}

function MechanicField() {
  const { value, onChange } = useController<JobFormInput, 'assignedMechanicId'>({ name: 'assignedMechanicId' }).field;
  const mechanic = useMember(value);
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(userId: string | null) {
    onChange(userId);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label="Mechanic"
        icon="person-outline"
        valueText={mechanic?.displayName}
        placeholder="Unassigned"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MechanicPickerSheet selectedUserId={value} onSelect={handleSelect} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

/** Either order of the two dates is valid: a drop-off can be the customer's, or the workshop's after the repair. */
export function ScheduleSection() {
  return (
    <FormSection title="Schedule">
      <EventField name="collectionAt" label="Collection" />
      <EventField name="dropoffAt" label="Drop-off" />
      <MechanicField />
    </FormSection>
  );
}
