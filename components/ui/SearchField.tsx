import { View } from 'react-native';

import { LIMITS } from '../../constants/rules.generated';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';
import { createThemedStyles, maxFontScales, radii, sizes, spacing, useTheme } from './theme';

interface SearchFieldProps {
  /** Read by screen readers. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** Its colours are for the gradient of a ScreenHeader. */
export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={18} color="onBrandSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={maxFontScales.compact}
        placeholderTextColor={colors.onBrandSecondary}
        cursorColor={colors.onBrand}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="onBrandSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.control,
    backgroundColor: colors.headerField,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontSize: 14,
    color: colors.onBrand,
  },
}));
