import type { ReactElement } from 'react';
import { FlatList, type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ACTION_BAR_HEIGHT } from './Screen';
import { createThemedStyles, radii, spacing } from './theme';
import { useBottomClearance } from './useBottomClearance';

interface CardListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** Shown in place of the card when there are no items. */
  emptyState?: ReactElement;
}

const renderScrollView = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView bottomOffset={ACTION_BAR_HEIGHT + spacing.xxl} {...props} />
);

/** A virtualized ListGroup that fills a Screen. It keeps a focused input in its header or footer above the keyboard. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  footer,
  emptyState,
}: CardListProps<Item>) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => (
        <View style={[styles.row, index === 0 && styles.firstRow, index === items.length - 1 && styles.lastRow]}>
          {renderRow(item, index)}
        </View>
      )}
      renderScrollComponent={renderScrollView}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={[styles.footer, items.length > 0 && styles.footerAfterRows]}
      ListEmptyComponent={emptyState && <View>{emptyState}</View>}
      initialNumToRender={15}
      // On Android, clipping takes the focus from an input that leaves the viewport.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { padding: spacing.md },
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { gap: spacing.md },
  footerAfterRows: { marginTop: spacing.md },
  row: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.border, backgroundColor: colors.surface },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
