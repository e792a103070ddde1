import { addDays, addMonths, format, isSameDay, isSameMonth, isToday, startOfMonth, startOfWeek } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { Pressable } from '../../components/ui/Pressable';
import { Text } from '../../components/ui/Text';
import { createThemedStyles, getTint, radii, sizes, spacing } from '../../components/ui/theme';

/** Six weeks hold every month, so the height does not change between months. */
const CELL_COUNT = 42;

interface MonthCalendarProps {
  selectedDay: Date;
  onSelect: (day: Date) => void;
}

export function MonthCalendar({ selectedDay, onSelect }: MonthCalendarProps) {
  const styles = useStyles();
  const [month, setMonth] = useState(startOfMonth(selectedDay));
  const days = Array.from({ length: CELL_COUNT }, (_, index) => addDays(startOfWeek(month), index));

  function renderDay(day: Date, index: number) {
    if (!isSameMonth(day, month)) return <View key={index} style={styles.cell} />;
    const isSelected = isSameDay(day, selectedDay);
    return (
      <Pressable
        key={index}
        role="radio"
        aria-label={format(day, 'MMMM d, y')}
        aria-checked={isSelected}
        onPress={() => onSelect(day)}
        style={styles.cell}
      >
        <View style={[styles.day, isToday(day) && styles.today, isSelected && styles.selected]}>
          <Text weight={isSelected ? 'semibold' : 'regular'} color={isSelected ? 'onPrimary' : 'text'}>
            {day.getDate()}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <Text variant="cardTitle" style={styles.month}>
          {format(month, 'MMMM y')}
        </Text>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => setMonth(addMonths(month, -1))} />
        <IconButton icon="chevron-forward" label="Next month" onPress={() => setMonth(addMonths(month, 1))} />
      </View>
      <View aria-hidden style={styles.grid}>
        {days.slice(0, 7).map((day) => (
          <Text key={day.getDay()} variant="sectionLabel" color="textSecondary" style={styles.weekday}>
            {format(day, 'EEE')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.grid}>
        {days.map(renderDay)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: '14.28%', textAlign: 'center' },
  cell: { width: '14.28%', height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  day: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  today: { backgroundColor: getTint(colors.primary) },
  selected: { backgroundColor: colors.primary },
}));
