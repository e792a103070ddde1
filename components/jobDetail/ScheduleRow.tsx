import { StyleSheet, View } from 'react-native';

import { formatRelativeDay, formatTime } from '../../domain/dateFormat';
import { getFirstName } from '../../domain/text';
import type { Job } from '../../domain/types';
import { useMember } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { MemberAvatar } from '../members/MemberAvatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

const AVATAR_SIZE = 28;

function ScheduledTime({ label, time }: { label: string; time: string | null }) {
  const today = useToday();
  return (
    <View accessible style={styles.column}>
      <Text variant="detail" color="textSecondary">
        {label}
      </Text>
      {time ? (
        <View style={styles.dateTime}>
          <Text variant="detail" weight="semibold">
            {formatRelativeDay(time, today)},
          </Text>
          <Text variant="detail" weight="semibold">
            {formatTime(time)}
          </Text>
        </View>
      ) : (
        <Text variant="detail" weight="medium" color="textSecondary">
          Not set
        </Text>
      )}
    </View>
  );
}

function AssignedMechanic({ userId }: { userId: string | null }) {
  const name = useMember(userId)?.displayName;
  return (
    <View accessible role="group" aria-label={`Mechanic: ${name ?? 'Unassigned'}`} style={styles.mechanic}>
      {name ? (
        <MemberAvatar userId={userId} name={name} size={AVATAR_SIZE} />
      ) : (
        <Icon name="person-circle-outline" size={AVATAR_SIZE} color="textSecondary" />
      )}
      <Text variant="actionLabel" color="textSecondary" numberOfLines={1}>
        {name ? getFirstName(name) : 'Unassigned'}
      </Text>
    </View>
  );
}

interface ScheduleRowProps {
  job: Job;
}

export function ScheduleRow({ job }: ScheduleRowProps) {
  return (
    <View style={styles.row}>
      <ScheduledTime label="Collection" time={job.collectionAt} />
      <ScheduledTime label="Drop-off" time={job.dropoffAt} />
      <AssignedMechanic userId={job.assignedMechanicId} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
  // A narrow column breaks between the day and the time, never inside either.
  dateTime: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  mechanic: { alignItems: 'center', minWidth: 44, maxWidth: '28%' },
});
