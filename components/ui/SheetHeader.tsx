import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { spacing } from './theme';

export interface SheetHeaderProps {
  title: string;
  /** A line of text, or elements such as a name beside a StatusPill. */
  subtitle?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="sheetTitle">
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      <IconButton icon="close" label="Close" variant="filled" onPress={() => onClose()} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  titles: { flex: 1 },
});
