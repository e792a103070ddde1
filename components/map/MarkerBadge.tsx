import { View } from 'react-native';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { type ColorName, createThemedStyles, radii, useTheme } from '../ui/theme';

export interface MarkerBadgeProps {
  color: ColorName;
  icon?: IconName;
  /** Replaces the icon, such as the number of a stop. */
  text?: string;
  /** Shown in the corner when it is above 1. */
  count?: number;
  isSelected?: boolean;
}

export function MarkerBadge({ color, icon = 'location', text, count = 1, isSelected = false }: MarkerBadgeProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const diameter = isSelected ? 52 : 40;

  return (
    // Android sizes a marker's image from its first native child, so this view must not be flattened.
    <View collapsable={false} style={styles.frame}>
      <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor: colors[color] }]}>
        {text ? (
          <Text weight="bold" color="onPrimary" allowFontScaling={false}>
            {text}
          </Text>
        ) : (
          <Icon name={icon} size={diameter * 0.45} color="onPrimary" />
        )}
      </View>
      {count > 1 && (
        <View style={styles.count}>
          <Text variant="actionLabel" weight="bold" color="background" allowFontScaling={false}>
            ×{count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A marker's image is cropped to its view, so the padding holds the shadow and the count.
  frame: { padding: 6 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.onBrand,
    boxShadow: `0 2px 4px ${colors.shadow}`,
  },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
}));
