import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { type ColorName, createThemedStyles, getTint, radii, sizes } from './theme';

const ICON_COLORS = {
  tinted: 'primary',
  filled: 'text',
  outlined: 'text',
  plain: 'textSecondary',
  header: 'onBrand',
  headerPrimary: 'brand',
} as const;

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  /** `large` matches the height of a Button. */
  size?: 'regular' | 'large';
  /** Overrides the variant's icon colour. */
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'tinted',
  size = 'regular',
  color = ICON_COLORS[variant],
  style,
  ...pressableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      aria-label={label}
      style={[styles.button, styles[size], styles[variant], pressableProps.disabled && styles.disabled, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.control },
  large: { width: sizes.button, height: sizes.button, borderRadius: radii.button },
  tinted: { backgroundColor: getTint(colors.primary) },
  filled: { backgroundColor: colors.elevated },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: { backgroundColor: colors.transparent },
  header: { backgroundColor: colors.headerButton },
  headerPrimary: { backgroundColor: colors.onBrand },
  disabled: { opacity: 0.35 },
}));
