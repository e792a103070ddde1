import { getDate, isSameDay } from 'date-fns';
import { View } from 'react-native';

import { formatWeekday } from '../../domain/dateFormat';
import type { DayLoad } from '../../domain/workload';
import { useToday } from '../../hooks/useToday';
import { Text } from '../ui/Text';
import { createThemedStyles, maxFontScales, spacing } from '../ui/theme';

interface WeekdayHeaderProps {
  days: readonly DayLoad[];
}

/** Hidden from screen readers, since the label of each cell names its day. */
export function WeekdayHeader({ days }: WeekdayHeaderProps) {
  const styles = useStyles();
  const today = useToday();
  return (
    <View aria-hidden style={styles.row}>
      {days.map(({ day }) => {
        const isToday = isSameDay(day, today);
        return (
          <View key={day} style={styles.column}>
            <Text
              variant="actionLabel"
              color={isToday ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {isToday ? 'Today' : formatWeekday(day)}
            </Text>
            <Text weight="semibold" color={isToday ? 'primary' : 'text'} maxFontSizeMultiplier={maxFontScales.compact}>
              {getDate(day)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', padding: spacing.sm, paddingBottom: spacing.xs, backgroundColor: colors.background },
  column: { flex: 1, alignItems: 'center' },
}));
