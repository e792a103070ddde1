import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatCompactTime } from '../../domain/dateFormat';
import { getFirstName } from '../../domain/text';
import type { ServiceItem } from '../../domain/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMemberName } from '../../hooks/useMemberName';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { sizes, spacing } from '../ui/theme';

interface ChecklistRowProps {
  jobId: string;
  item: ServiceItem;
  today: Date;
}

export const ChecklistRow = memo(function ChecklistRow({ jobId, item, today }: ChecklistRowProps) {
  const saveChanges = useSaveChanges();
  const memberName = useMemberName(item.doneBy);
  const attribution = item.doneAt && `${getFirstName(memberName)} ${formatCompactTime(item.doneAt, today)}`;
  const [toggleDone] = useAsyncAction(() =>
    saveChanges([{ op: 'serviceItem.setDone', payload: { jobId, serviceItemId: item.id, done: !item.done } }]),
  );

  return (
    <Pressable
      role="checkbox"
      aria-checked={item.done}
      aria-label={attribution ? `${item.title}, ticked by ${attribution}` : item.title}
      onPress={toggleDone}
      style={styles.row}
    >
      <Icon
        name={item.done ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={item.done ? 'success' : 'textSecondary'}
      />
      <Text style={styles.title}>{item.title}</Text>
      {attribution ? (
        <Text variant="caption" color="textSecondary" style={styles.attribution}>
          {attribution}
        </Text>
      ) : null}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.quickAction,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  attribution: { maxWidth: '35%', textAlign: 'right' },
});
