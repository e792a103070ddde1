import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createThemedStyles, MESSAGE_APPEARANCE, type MessageVariant, motion, radii, spacing } from './theme';
import { useTabBarClearance } from './useBottomClearance';

const DEFAULT_DURATION_MS = 4000;

interface ToastOptions {
  variant: MessageVariant;
  message: string;
  /** A second line, such as the job that the message is about. */
  detail?: string;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
  /** Keeps the toast for all of `durationMs`: a later toast appears beside it, and a swipe does not dismiss it. */
  isPinned?: boolean;
}

type ToastProps = ToastOptions & { id: number };

let visibleToasts: ToastProps[] = [];
let lastToastId = 0;
let openSheetCount = 0;

/** An error appears at the top, clear of the keyboard and of the button that retries, unless it would move a pinned toast. */
function getPosition(toasts: ToastProps[]): 'top' | 'bottom' {
  return openSheetCount > 0 || toasts.every(({ variant }) => variant === 'error') ? 'top' : 'bottom';
}

/** The library shows one view at a time, so that view holds all of `toasts`. */
function setVisibleToasts(toasts: ToastProps[]): void {
  visibleToasts = toasts;
  if (toasts.length === 0) return ToastMessage.hide();
  ToastMessage.show({
    type: 'stack',
    props: toasts,
    position: getPosition(toasts),
    autoHide: false,
    swipeable: !toasts.some(({ isPinned }) => isPinned),
    // A new object restarts the library's animation, without which iOS keeps the offset of the previous position.
    animationConfig: { type: 'timing', duration: motion.durationMs },
    onHide: () => (visibleToasts = []),
  });
}

function hideToast(toastId: number): void {
  setVisibleToasts(visibleToasts.filter(({ id }) => id !== toastId));
}

/** Replaces the toasts on screen, except pinned ones. */
export function showToast(options: ToastOptions): void {
  setVisibleToasts([...visibleToasts.filter(({ isPinned }) => isPinned), { ...options, id: ++lastToastId }]);
  const { message, detail, action } = options;
  const sentences = [message, detail, action && `${action.label} is available`];
  AccessibilityInfo.announceForAccessibility(sentences.filter(Boolean).join('. '));
}

/** Keeps toasts at the top, off the controls of an open sheet, until the returned function is called. */
export function registerOpenSheet(): () => void {
  openSheetCount++;
  setVisibleToasts(visibleToasts);
  return () => {
    openSheetCount--;
    setVisibleToasts(visibleToasts);
  };
}

function Toast({ id, variant, message, detail, action, durationMs = DEFAULT_DURATION_MS }: ToastProps) {
  const styles = useStyles();
  const { icon, color } = MESSAGE_APPEARANCE[variant];

  useEffect(() => {
    const timer = setTimeout(() => hideToast(id), durationMs);
    return () => clearTimeout(timer);
  }, [id, durationMs]);

  function handleActionPress() {
    hideToast(id);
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
        <IconButton icon="close" label="Dismiss message" variant="plain" onPress={() => hideToast(id)} />
      )}
    </View>
  );
}

/** The oldest toast is nearest to the edge of the screen, so that a new one does not move its button. */
function ToastStack({ position, props: toasts }: ToastConfigParams<ToastProps[]>) {
  const styles = useStyles();
  return (
    <View style={[styles.stack, position === 'bottom' && styles.reversed]}>
      {toasts.map((toast) => (
        <Toast key={toast.id} {...toast} />
      ))}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library only moves a hidden toast off screen, where a screen reader could still press its action.
  stack: (params) => params.isVisible && <ToastStack {...params} />,
};

/** Mounted once, after the navigator, so that toasts cover screens and sheets. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const bottomOffset = useTabBarClearance();
  // A pinned toast must not appear in the next user's session.
  useEffect(() => () => setVisibleToasts([]), []);
  return <ToastMessage config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} bottomOffset={bottomOffset} />;
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  stack: { alignSelf: 'stretch', gap: spacing.sm, pointerEvents: 'box-none' },
  reversed: { flexDirection: 'column-reverse' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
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
