import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';
import { type ColorName, createThemedStyles, radii, sizes, spacing } from './theme';

interface OptionRowProps extends Omit<PressableProps, 'children'> {
  title: string;
  description?: string;
  icon?: IconName;
  color?: ColorName;
  /** Shown in place of an icon, such as an Avatar. */
  leading?: ReactNode;
  /** When defined, the row is a radio button to screen readers; otherwise it is a button. */
  isSelected?: boolean;
}

/** One choice in a Sheet. */
export function OptionRow({
  title,
  description,
  icon,
  color,
  leading,
  isSelected,
  style,
  ...pressableProps
}: OptionRowProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={description ? `${title}, ${description}` : title}
      style={[styles.row, isSelected && styles.selected, pressableProps.disabled && styles.disabled, style]}
      {...pressableProps}
    >
      {icon ? <IconTile icon={icon} color={color} size={46} /> : leading}
      <View style={styles.labels}>
        <Text variant="cardTitle">{title}</Text>
        {description ? (
          <Text variant="detail" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
      {isSelected === false && <Icon name="ellipse-outline" size={24} color="inputBorder" />}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.option,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary },
  disabled: { opacity: 0.45 },
  labels: { flex: 1 },
}));
