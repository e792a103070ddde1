import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { ListGroup } from './ListGroup';
import { Skeleton } from './Skeleton';
import { radii, spacing } from './theme';

interface SkeletonListProps {
  /** Read by screen readers: "Loading jobs". */
  label: string;
  /** `cards` has the shape of job cards, and `rows` that of a ListGroup. */
  variant: 'cards' | 'rows';
  count?: number;
}

function CardPlaceholder() {
  return (
    <Card style={styles.stack}>
      <View style={styles.cardHeader}>
        <Skeleton width="45%" />
        <Skeleton width={96} height={26} />
      </View>
      <Skeleton width="60%" height={18} />
      <Skeleton width="50%" />
      <Skeleton width="70%" />
      <Skeleton height={36} radius={radii.input} />
    </Card>
  );
}

function RowPlaceholder() {
  return (
    <View style={styles.row}>
      <Skeleton width={36} height={36} radius={radii.input} />
      <View style={styles.rowLabels}>
        <Skeleton width="60%" />
        <Skeleton width="35%" height={10} />
      </View>
    </View>
  );
}

export function SkeletonList({ label, variant, count = 3 }: SkeletonListProps) {
  const Item = variant === 'cards' ? CardPlaceholder : RowPlaceholder;
  const items = Array.from({ length: count }, (_, index) => <Item key={index} />);
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.stack}>
      {variant === 'cards' ? items : <ListGroup>{items}</ListGroup>}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  cardHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowLabels: { flex: 1, gap: spacing.sm },
});
