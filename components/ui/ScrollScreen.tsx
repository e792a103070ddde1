import { type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ACTION_BAR_HEIGHT, Screen, type ScreenProps } from './Screen';
import { spacing } from './theme';
import { useBottomClearance } from './useBottomClearance';

/** Keeps the error below a focused input above the keyboard. */
const FIELD_ERROR_CLEARANCE = spacing.xxl;

interface ScrollScreenProps extends ScreenProps, Pick<ScrollViewProps, 'refreshControl'> {}

/** A padded, scrolling column that keeps the focused input above the keyboard. */
export function ScrollScreen({ header, actionBar, refreshControl, children }: ScrollScreenProps) {
  const bottomClearance = useBottomClearance();
  return (
    <Screen header={header} actionBar={actionBar}>
      <KeyboardAwareScrollView
        bottomOffset={FIELD_ERROR_CLEARANCE + (actionBar ? ACTION_BAR_HEIGHT : 0)}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, !actionBar && { paddingBottom: bottomClearance }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
});
