import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { createThemedStyles, radii, sizes, spacing } from './theme';

interface PickerFieldProps {
  label: string;
  icon: IconName;
  valueText: string | undefined;
  placeholder: string;
  error?: string;
  onPress: () => void;
  /** Adds a Clear button while the field has a value. */
  onClear?: () => void;
}

/** Looks like a TextField, and opens a picker in place of the keyboard. */
export function PickerField({ label, icon, valueText, placeholder, error, onPress, onClear }: PickerFieldProps) {
  const styles = useStyles();
  const isClearable = valueText !== undefined && onClear !== undefined;

  return (
    <View style={styles.field}>
      <Text variant="detail" weight="medium" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <View style={[styles.input, Boolean(error) && styles.invalid]}>
        <Pressable aria-label={`${label}: ${valueText ?? placeholder}`} onPress={onPress} style={styles.button}>
          <Icon name={icon} size={18} color={valueText ? 'primary' : 'textSecondary'} />
          <Text color={valueText ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.value}>
            {valueText ?? placeholder}
          </Text>
          {!isClearable && <Icon name="chevron-down" size={18} color="textSecondary" />}
        </Pressable>
        {isClearable && <IconButton icon="close-circle" label={`Clear ${label}`} variant="plain" onPress={onClear} />}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.danger },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  value: { flex: 1 },
}));
