import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../components/ui/theme';
import { useBottomClearance } from '../../components/ui/useBottomClearance';
import { MechanicLoadCard } from '../../components/workload/MechanicLoadCard';
import { WeekdayHeader } from '../../components/workload/WeekdayHeader';
import { WorkloadChart } from '../../components/workload/WorkloadChart';
import { buildWorkload, getMaxJobCount, getWeekDays } from '../../domain/workload';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectActiveMembers, selectOpenJobs } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';

const WEEKDAY_HEADER_INDEX = 1;

export function WorkloadScreen({ navigation }: StackScreenProps<'Workload'>) {
  const openJobs = useAppSelector(selectOpenJobs);
  const members = useAppSelector(selectActiveMembers);
  const today = useToday();
  const paddingBottom = useBottomClearance();
  const [weekIndex, setWeekIndex] = useState(0);
  const { totals, mechanics } = useMemo(() => buildWorkload(openJobs, members, today), [openJobs, members, today]);
  const maxJobCount = getMaxJobCount(mechanics.flatMap(({ days }) => days));
  const header = <ScreenHeader eyebrow="Jobs per day" title="Workload" onBack={navigation.goBack} />;

  if (openJobs.length === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="bar-chart"
          title="No open jobs"
          message="Book a job to see how the next 14 days are shared out."
        >
          <Button label="Create job" icon="add" onPress={() => navigation.navigate('JobEditor')} />
        </EmptyState>
      </ScrollScreen>
    );
  }

  return (
    <Screen header={header}>
      <ScrollView
        stickyHeaderIndices={[WEEKDAY_HEADER_INDEX]}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <WorkloadChart days={totals} weekIndex={weekIndex} onSelectWeek={setWeekIndex} />
        <WeekdayHeader days={getWeekDays(totals, weekIndex)} />
        <View style={styles.mechanics}>
          {mechanics.map((mechanic) => (
            <MechanicLoadCard
              key={mechanic.userId ?? mechanic.name}
              mechanic={mechanic}
              weekIndex={weekIndex}
              maxJobCount={maxJobCount}
              onOpenJobs={(day) => navigation.navigate('WorkloadJobs', { userId: mechanic.userId, day })}
            />
          ))}
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            A job counts on its collection day and its drop-off day. Tap a number to see or reassign those jobs.
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  mechanics: { gap: spacing.sm },
  hint: { padding: spacing.xs },
});
