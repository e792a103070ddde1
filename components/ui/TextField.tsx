import { useState } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { createThemedStyles, radii, sizes, spacing } from './theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown below the input while there is no error. */
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, style, onFocus, onBlur, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);

  return (
    <View style={styles.field}>
      <Text variant="detail" weight="medium" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          hasError && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
      {hint && !hasError ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  input: {
    minHeight: sizes.input,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  multiline: { minHeight: 112, maxHeight: 220, textAlignVertical: 'top' },
  // The padding shrinks as the border grows, so the text does not move.
  focused: { padding: spacing.md - 1, borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
