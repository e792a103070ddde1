import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDateTime } from '../../domain/dateFormat';
import type { OutboxEntry } from '../../domain/outbox/entries';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

interface ChangeHeaderProps {
  title: string;
  /** An outbox entry or an overwrite notice. */
  source: Pick<OutboxEntry, 'orgId' | 'subject' | 'createdAt'>;
  leading: ReactNode;
}

export function ChangeHeader({ title, source: { orgId, subject, createdAt }, leading }: ChangeHeaderProps) {
  const today = useToday();
  const otherOrganizationName = useAppSelector(({ account }) =>
    orgId === account.activeOrgId ? undefined : (account.organizations[orgId]?.name ?? 'Former organization'),
  );

  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.labels}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {[subject, otherOrganizationName, formatDateTime(createdAt, today)].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
