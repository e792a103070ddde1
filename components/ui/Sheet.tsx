import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ComponentProps, createContext, type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { createThemedStyles, motion, radii, spacing } from './theme';
import { registerOpenSheet } from './Toast';

const ANIMATION_CONFIG = { duration: motion.durationMs };

export const InsideSheetContext = createContext(false);

interface SheetProps extends SheetHeaderProps {
  /** False for content that takes drags itself, such as a map. The handle still drags the sheet. */
  isContentDraggable?: boolean;
  /** When false, a swipe or a tap outside does not close the sheet, so `onClose` can ask first and leave it mounted. */
  isDismissible?: boolean;
  children: ReactNode;
}

function Backdrop({ style, ...backdropProps }: ComponentProps<typeof BottomSheetBackdrop>) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.backdropContainer}>
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[style, styles.backdrop]}
      />
    </View>
  );
}

function InertBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} pressBehavior="none" />;
}

// The library's own background and handle announce themselves as sliders that cannot be adjusted.
function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. `onClose` must unmount it.
 *
 * `children` render in a portal at the root of the navigator. They reach the services, session, store, theme and
 * `useNavigation().navigate`, but not the screen's route or contexts. Props cross the portal one render late, which
 * moves the caret of a controlled input, so the component that holds the typed text belongs inside the Sheet.
 */
export function Sheet({
  title,
  subtitle,
  isContentDraggable = true,
  isDismissible = true,
  onClose,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  // The portal keeps the content during the closing animation, when a second tap must not repeat an action.
  const isMounted = useSharedValue(true);
  const touchStyle = useAnimatedStyle(() => ({ pointerEvents: isMounted.get() ? 'auto' : 'none' }));

  // Each mount has its own modal, since `present()` fails after `dismiss()` on a closed one.
  useEffect(() => {
    const modal = modalRef.current;
    isMounted.set(true);
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isMounted.set(false);
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, [isMounted]);

  useEffect(() => registerOpenSheet(), []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function handleDismiss() {
    // After an unmount, `onClose` could close the sheet that replaced this one.
    if (isMounted.get()) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // VoiceOver skips the content of an accessible container.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      enableContentPanningGesture={isContentDraggable}
      enablePanDownToClose={isDismissible}
      topInset={insets.top + spacing.lg}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      android_keyboardInputMode="adjustPan"
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={isDismissible ? Backdrop : InertBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }, touchStyle]}
        >
          <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
          <InsideSheetContext value>{children}</InsideSheetContext>
        </Animated.View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdropContainer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.elevated,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
