import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createThemedStyles, MESSAGE_APPEARANCE, type MessageVariant, radii, spacing } from './theme';
import { useTabBarClearance } from './useBottomClearance';

interface ToastProps {
  variant: MessageVariant;
  message: string;
  /** A second line, such as the job that the message is about. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

/** Replaces the toast on screen. An error appears at the top, clear of the keyboard and of the button that retries. */
export function showToast({ durationMs, ...props }: ToastProps & { durationMs?: number }): void {
  const position = props.variant === 'error' ? 'top' : 'bottom';
  ToastMessage.show({ type: 'themed', position, visibilityTime: durationMs, props });
  AccessibilityInfo.announceForAccessibility(props.message);
}

function Toast({ variant, message, detail, action }: ToastProps) {
  const styles = useStyles();
  const { icon, color } = MESSAGE_APPEARANCE[variant];

  function handleActionPress() {
    ToastMessage.hide();
    action?.onPress();
  }

  return (
    <View role="alert" style={styles.toast}>
      <Icon name={icon} size={22} color={color} />
      <View style={styles.labels}>
        <Text variant="detail" weight="semibold">
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action ? (
        <Button label={action.label} variant="plain" size="small" onPress={handleActionPress} />
      ) : (
        <IconButton icon="close" label="Dismiss message" variant="plain" onPress={() => ToastMessage.hide()} />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library only moves a hidden toast off screen, where a screen reader could still press its action.
  themed: ({ isVisible, props }: ToastConfigParams<ToastProps>) => isVisible && <Toast {...props} />,
};

/** Mounted once, after the navigator, so that toasts cover screens and sheets. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const bottomOffset = useTabBarClearance();
  return <ToastMessage config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} bottomOffset={bottomOffset} />;
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: scheme === 'dark' ? colors.elevated : colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  labels: { flex: 1 },
}));
