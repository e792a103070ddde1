import { StyleSheet, View } from 'react-native';

import type { CustomerImportReport } from '../../types/api.generated';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { maxFontScales, spacing } from '../ui/theme';

interface ImportCountsProps {
  report: CustomerImportReport;
}

export function ImportCounts({ report }: ImportCountsProps) {
  const tiles = [
    { label: report.dryRun ? 'New' : 'Added', count: report.newCount, color: 'success' },
    { label: 'Duplicates', count: report.duplicateCount, color: 'info' },
    { label: 'Problems', count: report.problemCount, color: 'danger' },
  ] as const;

  return (
    <View style={styles.row}>
      {tiles.map(({ label, count, color }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
          isPadded={false}
          style={styles.tile}
        >
          <Text
            variant="sheetTitle"
            color={count > 0 ? color : 'textSecondary'}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {count.toLocaleString()}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScales.compact}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, alignItems: 'center', paddingVertical: spacing.md },
});
