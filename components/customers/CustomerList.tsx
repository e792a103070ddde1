import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { getIndexLetter, type IndexedCustomer } from '../../domain/booking/customerSearch';
import type { Customer } from '../../domain/types';
import { PendingIcon } from '../sync/PendingIcon';
import { Icon } from '../ui/Icon';
import { SectionLabel } from '../ui/SectionLabel';
import { createThemedStyles, radii, spacing } from '../ui/theme';
import { useBottomClearance } from '../ui/useBottomClearance';
import { CustomerRow } from './CustomerRow';

interface ListItemProps {
  customer: Customer;
  /** Set on the first row of a section. */
  sectionTitle: string | undefined;
  isLastInSection: boolean;
}

const ListItem = memo(function ListItem({ customer, sectionTitle, isLastInSection }: ListItemProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  const isFirstInSection = sectionTitle !== undefined;
  return (
    <View>
      {isFirstInSection && <SectionLabel title={sectionTitle} style={styles.sectionLabel} />}
      <View style={[styles.cell, isFirstInSection && styles.firstCell, isLastInSection && styles.lastCell]}>
        <CustomerRow
          customer={customer}
          trailing={
            <>
              <PendingIcon entityId={customer.id} />
              <Icon name="chevron-forward" size={18} color="textSecondary" />
            </>
          }
          onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          style={styles.row}
        />
      </View>
    </View>
  );
});

interface CustomerListProps {
  entries: readonly IndexedCustomer[];
  /** One heading for every row. Without it, rows are grouped by their first letter. */
  title?: string;
  emptyState: ReactElement;
}

/** Sections are derived from adjacent rows as they render, so no step of a render visits every customer. */
export function CustomerList({ entries, title, emptyState }: CustomerListProps) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();

  function getSectionTitle(index: number): string | undefined {
    const entry = entries[index];
    return entry && (title ?? getIndexLetter(entry));
  }

  return (
    <FlatList
      data={entries}
      keyExtractor={({ customer }) => customer.id}
      renderItem={({ item, index }) => {
        const sectionTitle = getSectionTitle(index);
        return (
          <ListItem
            customer={item.customer}
            sectionTitle={sectionTitle === getSectionTitle(index - 1) ? undefined : sectionTitle}
            isLastInSection={sectionTitle !== getSectionTitle(index + 1)}
          />
        );
      }}
      ListEmptyComponent={emptyState}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.md },
  sectionLabel: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  cell: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.border, backgroundColor: colors.surface },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
