import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../ui/theme';

interface ChipRowProps {
  /** The chip before the separator. */
  leading: ReactNode;
  children: ReactNode;
}

/** Filter chips that scroll sideways, to the edges of a container with `spacing.md` of padding. */
export function ChipRow({ leading, children }: ChipRowProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {leading}
      <View style={styles.separator} />
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.md },
  // A chip's hit slop has no effect outside its parent.
  content: { alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  separator: { width: 1, height: 20, backgroundColor: colors.border },
}));
