import { StyleSheet, View } from 'react-native';

import { formatRelativeDay } from '../../domain/dateFormat';
import { formatCount } from '../../domain/text';
import { getWeekDays, type MechanicLoad } from '../../domain/workload';
import { useToday } from '../../hooks/useToday';
import { MemberAvatar } from '../members/MemberAvatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { maxFontScales, sizes, spacing, useTheme } from '../ui/theme';

/** From no jobs to the busiest days. No text colour has enough contrast at opacities between the last two. */
const LOAD_LEVELS = [
  { opacity: 0, textColor: 'textSecondary' },
  { opacity: 0.16, textColor: 'text' },
  { opacity: 0.4, textColor: 'text' },
  { opacity: 1, textColor: 'onPrimary' },
] as const;

/** Keeps one or two jobs in a quiet week from looking like a full day. */
const MIN_FULL_JOB_COUNT = 4;

function getLoadLevel(jobCount: number, maxJobCount: number) {
  const fraction = jobCount / Math.max(maxJobCount, MIN_FULL_JOB_COUNT);
  return LOAD_LEVELS[Math.ceil(fraction * (LOAD_LEVELS.length - 1))]!;
}

interface MechanicLoadCardProps {
  mechanic: MechanicLoad;
  weekIndex: number;
  /** The highest count of any mechanic on any day. */
  maxJobCount: number;
  /** Without `day`, opens all of the mechanic's open jobs. */
  onOpenJobs: (day?: number) => void;
}

export function MechanicLoadCard({ mechanic, weekIndex, maxJobCount, onOpenJobs }: MechanicLoadCardProps) {
  const { userId, name, openJobCount, days } = mechanic;
  const { colors } = useTheme();
  const today = useToday();
  const fillColor = userId === null ? colors.warning : colors.primary;
  const total = formatCount(openJobCount, 'open job');

  return (
    <Card isPadded={false}>
      <Pressable aria-label={`${name}, ${total}`} onPress={() => onOpenJobs()} style={styles.header}>
        {userId === null ? (
          <IconTile icon="person-outline" color="warning" size={26} />
        ) : (
          <MemberAvatar userId={userId} name={name} size={26} />
        )}
        <Text weight="semibold" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {total}
        </Text>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </Pressable>
      <View style={styles.cells}>
        {getWeekDays(days, weekIndex).map(({ day, jobCount }) => {
          const { opacity, textColor } = getLoadLevel(jobCount, maxJobCount);
          return (
            <Pressable
              key={day}
              aria-label={`${name}, ${formatRelativeDay(day, today)}, ${formatCount(jobCount, 'job')}`}
              disabled={jobCount === 0}
              onPress={() => onOpenJobs(day)}
              style={styles.cell}
            >
              <View style={[styles.tile, { backgroundColor: colors.background }]}>
                <View style={[StyleSheet.absoluteFill, { backgroundColor: fillColor, opacity }]} />
                <Text weight="semibold" color={textColor} maxFontSizeMultiplier={maxFontScales.compact}>
                  {jobCount || '·'}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  name: { flex: 1 },
  cells: { flexDirection: 'row', padding: spacing.sm, paddingTop: 0 },
  cell: { flex: 1, height: sizes.touchTarget, padding: 2 },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 10, overflow: 'hidden' },
});
