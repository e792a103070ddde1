import { View } from 'react-native';

import { LIMITS } from '../../constants/rules.generated';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';
import { createThemedStyles, maxFontScales, radii, sizes, spacing, useTheme } from './theme';

const VARIANT_COLORS = {
  header: { textColor: 'onBrand', hintColor: 'onBrandSecondary' },
  surface: { textColor: 'text', hintColor: 'textSecondary' },
} as const;

interface SearchFieldProps {
  /** Read by screen readers. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  variant?: keyof typeof VARIANT_COLORS;
  autoFocus?: boolean;
}

export function SearchField({ label, variant = 'header', ...inputProps }: SearchFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { textColor, hintColor } = VARIANT_COLORS[variant];

  return (
    <View style={[styles.field, styles[variant]]}>
      <Icon name="search-outline" size={18} color={hintColor} />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={maxFontScales.compact}
        placeholderTextColor={colors[hintColor]}
        cursorColor={colors[textColor]}
        style={[styles.input, { color: colors[textColor] }]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color={hintColor}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, borderRadius: radii.control },
  header: { backgroundColor: colors.headerField },
  surface: { backgroundColor: colors.background, borderWidth: 1, borderColor: colors.inputBorder },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontSize: 14,
  },
}));
