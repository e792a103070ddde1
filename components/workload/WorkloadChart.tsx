import { getDate } from 'date-fns';
import { View } from 'react-native';

import { formatWeekday } from '../../domain/dateFormat';
import { type DayLoad, getMaxJobCount, getWeekDays } from '../../domain/workload';
import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { createThemedStyles, getTint, maxFontScales, radii, spacing } from '../ui/theme';

const WEEK_TITLES = ['Next 7 days', 'The week after'] as const;

const MAX_BAR_HEIGHT = 48;
const EMPTY_BAR_HEIGHT = 2;

interface WorkloadChartProps {
  days: readonly DayLoad[];
  weekIndex: number;
  onSelectWeek: (weekIndex: number) => void;
}

/** The whole workshop's jobs per day. Each half selects its week, since 14 columns are too narrow to tap. */
export function WorkloadChart({ days, weekIndex, onSelectWeek }: WorkloadChartProps) {
  const styles = useStyles();
  const maxJobCount = getMaxJobCount(days);
  const textProps = { variant: 'actionLabel', maxFontSizeMultiplier: maxFontScales.compact } as const;

  return (
    <Card role="radiogroup" aria-label="Week" isPadded={false} style={styles.card}>
      {WEEK_TITLES.map((title, index) => {
        const weekDays = getWeekDays(days, index);
        const isSelected = index === weekIndex;
        const counts = weekDays.map(({ day, jobCount }) => `${formatWeekday(day)} ${jobCount}`).join(', ');
        return (
          <Pressable
            key={title}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${title}. Jobs per day: ${counts}`}
            onPress={() => onSelectWeek(index)}
            style={[styles.week, isSelected && styles.selectedWeek]}
          >
            <Text
              variant="detail"
              weight="semibold"
              color={isSelected ? 'primary' : 'textSecondary'}
              style={styles.title}
            >
              {title}
            </Text>
            <View style={styles.columns}>
              {weekDays.map(({ day, jobCount }) => {
                const height = jobCount === 0 ? EMPTY_BAR_HEIGHT : (MAX_BAR_HEIGHT * jobCount) / maxJobCount;
                return (
                  <View key={day} style={styles.column}>
                    {jobCount > 0 && (
                      <Text weight="semibold" {...textProps}>
                        {jobCount}
                      </Text>
                    )}
                    <View style={[styles.bar, isSelected && jobCount > 0 && styles.selectedBar, { height }]} />
                    <Text color="textSecondary" {...textProps}>
                      {getDate(day)}
                    </Text>
                  </View>
                );
              })}
            </View>
          </Pressable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', padding: 6 },
  week: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  selectedWeek: { backgroundColor: getTint(colors.primary) },
  title: { textAlign: 'center' },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { width: '64%', borderRadius: 4, backgroundColor: colors.inputBorder },
  selectedBar: { backgroundColor: colors.primary },
}));
