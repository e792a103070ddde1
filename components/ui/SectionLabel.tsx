import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { spacing } from './theme';

interface SectionLabelProps {
  title: string;
  /** Shown at the end of the row: "2 jobs". */
  detail?: string;
  /** Shown before `detail`. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ title, detail, children, style }: SectionLabelProps) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="sectionLabel" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {children}
      {detail ? (
        <Text variant="sectionLabel" color="textSecondary">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
});
