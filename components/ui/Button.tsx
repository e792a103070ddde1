import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';
import { createThemedStyles, getTint, radii, sizes, spacing, useTheme } from './theme';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  tinted: 'primary',
  plain: 'primary',
  danger: 'danger',
} as const;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps) {
  const { colors, gradients } = useTheme();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[size], styles[variant], disabled && styles.disabled, style]}
      {...pressableProps}
    >
      {variant === 'primary' && (
        <LinearGradient colors={gradients.button} start={[0, 0]} end={[1, 0]} style={StyleSheet.absoluteFill} />
      )}
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 16 : 20} color={color} />}
      <Text variant={isSmall ? 'detail' : 'button'} weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg, borderRadius: radii.button },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.control },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: getTint(colors.primary), borderWidth: 1, borderColor: colors.primary },
  plain: { backgroundColor: colors.transparent },
  danger: { backgroundColor: getTint(colors.danger) },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
