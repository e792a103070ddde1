import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';
import { type ColorName, createThemedStyles, getTint, radii, sizes, spacing } from './theme';

const HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  /** Secondary text before the label: "Scope". */
  prefix?: string;
  count?: number;
  icon?: IconName;
  trailingIcon?: IconName;
  color?: ColorName;
  /** When defined, the chip is a checkbox to screen readers; otherwise it is a button. */
  isSelected?: boolean;
}

export function Chip({
  label,
  prefix,
  count,
  icon,
  trailingIcon,
  color = 'text',
  isSelected,
  style,
  ...pressableProps
}: ChipProps) {
  const styles = useStyles();
  const labelColor = isSelected ? 'primary' : color;
  const secondaryColor = isSelected ? 'primary' : 'textSecondary';

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={[prefix, label, count].filter((part) => part !== undefined).join(' ')}
      hitSlop={HIT_SLOP}
      style={[styles.chip, isSelected && styles.selected, pressableProps.disabled && styles.disabled, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={16} color={labelColor} />}
      {prefix ? (
        <Text variant="detail" weight="medium" color={secondaryColor}>
          {prefix}
        </Text>
      ) : null}
      <Text variant="detail" weight="medium" color={labelColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="detail" weight="medium" color={secondaryColor}>
          {count}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={14} color={labelColor} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.chip,
    maxWidth: 280,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: getTint(colors.primary) },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
