import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type ColorName, getTint, maxFontScales, radii, spacing, useTheme } from './theme';

interface PillProps {
  label: string;
  color: ColorName;
  icon?: IconName;
}

export function Pill({ label, color, icon }: PillProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: getTint(colors[color]) }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={maxFontScales.compact}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
