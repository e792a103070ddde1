import { View } from 'react-native';

import { Pressable } from './Pressable';
import { Text } from './Text';
import { createThemedStyles, getTint, maxFontScales, radii, sizes, spacing } from './theme';

const SELECTION_INSET = 3;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.selection} />}
            <Text
              variant="detail"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={maxFontScales.compact}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  selection: {
    position: 'absolute',
    inset: SELECTION_INSET,
    borderRadius: radii.control - SELECTION_INSET,
    backgroundColor: getTint(colors.primary),
  },
  label: { textAlign: 'center' },
}));
