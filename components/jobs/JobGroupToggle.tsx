import { StyleSheet } from 'react-native';

import type { CollapsibleGroup } from '../../domain/jobList';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/theme';

const GROUP_ICONS = {
  earlier: { name: 'time-outline', color: 'warning' },
  later: { name: 'calendar-outline', color: 'info' },
} as const;

interface JobGroupToggleProps {
  group: CollapsibleGroup;
  label: string;
  isExpanded: boolean;
  onPress: () => void;
}

export function JobGroupToggle({ group, label, isExpanded, onPress }: JobGroupToggleProps) {
  return (
    <Card isPadded={false} style={styles.card}>
      <Pressable aria-label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
        <Icon {...GROUP_ICONS[group]} size={18} />
        <Text variant="detail" weight="medium" style={styles.label}>
          {label}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.control },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
});
