import { StyleSheet, View } from 'react-native';

import { formatJobNumber } from '../../domain/outbox/subject';
import type { Job } from '../../domain/types';
import { useCustomer } from '../../hooks/useStore';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

interface JobSheetSubtitleProps {
  job: Job;
}

export function JobSheetSubtitle({ job }: JobSheetSubtitleProps) {
  const customer = useCustomer(job.customerId);
  return (
    <View style={styles.row}>
      <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.name}>
        {formatJobNumber(job.number)} {customer?.name}
      </Text>
      <StatusPill status={job.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
