import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, spacing } from './theme';

export const ACTION_BAR_HEIGHT = sizes.button + 2 * spacing.md;

export interface ScreenProps {
  header: ReactNode;
  /** Stays at the bottom of the screen, and above the keyboard. It is laid out as a column. */
  actionBar?: ReactNode;
  children?: ReactNode;
}

/** The layout for content that scrolls by itself, such as a list or the map. Other screens use ScrollScreen. */
export function Screen({ header, actionBar, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {header}
      <View style={styles.content}>{children}</View>
      {actionBar ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.actionBar, { paddingBottom: insets.bottom + spacing.md }]}>{actionBar}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  actionBar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
