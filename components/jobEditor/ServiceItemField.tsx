import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import type { JobFormInput } from '../../domain/booking/jobForm';
import { FieldError } from '../ui/FieldError';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';
import { createThemedStyles, sizes, spacing } from '../ui/theme';

interface ServiceItemFieldProps {
  index: number;
  /** Called for the return key, unless the title is blank. */
  onNext?: () => void;
  onRemove: () => void;
}

export function ServiceItemField({ index, onNext, onRemove }: ServiceItemFieldProps) {
  const styles = useStyles();
  const name = `serviceItems.${index}.title` as const;
  const { field, fieldState } = useController<JobFormInput, typeof name>({ name });
  const { ref, value: title, onChange, onBlur } = field;
  const itemNumber = index + 1;

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text variant="detail" weight="semibold" color="textSecondary" aria-hidden style={styles.number}>
          {itemNumber}
        </Text>
        <TextInput
          ref={ref}
          aria-label={`Service item ${itemNumber}`}
          placeholder="What needs doing?"
          value={title}
          onChangeText={onChange}
          onBlur={onBlur}
          enterKeyHint={onNext ? 'next' : 'done'}
          submitBehavior="submit"
          onSubmitEditing={onNext && title.trim() !== '' ? onNext : Keyboard.dismiss}
          style={styles.input}
        />
        <IconButton icon="close" label={`Remove item ${itemNumber}`} variant="plain" onPress={onRemove} />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { borderBottomWidth: 1, borderBottomColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center' },
  number: { minWidth: spacing.xl },
  input: { flex: 1, minWidth: 0, minHeight: sizes.input, paddingHorizontal: spacing.xs },
}));
