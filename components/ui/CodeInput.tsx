import { useState } from 'react';
import { View } from 'react-native';

import { LIMITS } from '../../constants/rules.generated';
import { normalizeInviteCode } from '../../domain/fieldSchemas';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { createThemedStyles, maxFontScales, radii, sizes, spacing } from './theme';

interface CodeInputProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  error?: string;
}

/** One invisible input covers the boxes, so that paste, deletion and screen readers work as in any text field. */
export function CodeInput({ label, value, onChangeText, error, ...inputProps }: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const focusedIndex = isFocused ? Math.min(value.length, LIMITS.INVITE_CODE_LENGTH - 1) : null;

  return (
    <View style={styles.field}>
      <Text variant="detail" weight="medium" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: LIMITS.INVITE_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.box, index === focusedIndex && styles.focused, Boolean(error) && styles.invalid]}
            >
              <Text variant="sheetTitle" weight="semibold" maxFontSizeMultiplier={maxFontScales.compact}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) => onChangeText(normalizeInviteCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          caretHidden
          enterKeyHint="go"
          keyboardType="ascii-capable"
          style={styles.input}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.xs },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.button,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent },
}));
