import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CustomPeriod, type HistoryPeriod, PERIOD_PRESETS, type PeriodPreset } from '../../domain/historyPeriod';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { DateTimeField } from '../ui/DateTimeField';
import { SectionLabel } from '../ui/SectionLabel';
import { Sheet } from '../ui/Sheet';
import { spacing } from '../ui/theme';

const PRESETS = Object.keys(PERIOD_PRESETS) as PeriodPreset[];

const toDate = (time: number | null) => (time === null ? null : new Date(time));

interface PeriodSheetProps {
  selectedPeriod: HistoryPeriod;
  onSelect: (period: HistoryPeriod) => void;
  onClose: () => void;
}

export function PeriodSheet({ selectedPeriod, onSelect, onClose }: PeriodSheetProps) {
  const [{ firstDay, lastDay }, setCustomPeriod] = useState<CustomPeriod>(
    typeof selectedPeriod === 'string' ? { firstDay: null, lastDay: null } : selectedPeriod,
  );
  const isEmpty = firstDay === null && lastDay === null;
  const isReversed = firstDay !== null && lastDay !== null && lastDay < firstDay;

  function selectPeriod(period: HistoryPeriod) {
    onSelect(period);
    onClose();
  }

  return (
    <Sheet title="Date" subtitle="When the job was delivered or cancelled" onClose={onClose}>
      <View role="radiogroup" aria-label="Period" style={styles.presets}>
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={PERIOD_PRESETS[preset].label}
            isSelected={preset === selectedPeriod}
            onPress={() => selectPeriod(preset)}
          />
        ))}
      </View>
      <SectionLabel title="Custom range" style={styles.sectionLabel} />
      <DateTimeField
        label="First day"
        mode="date"
        placeholder="Any day"
        value={toDate(firstDay)}
        onChange={(date) => setCustomPeriod({ firstDay: date?.getTime() ?? null, lastDay })}
      />
      <DateTimeField
        label="Last day"
        mode="date"
        placeholder="Any day"
        value={toDate(lastDay)}
        error={isReversed ? 'The last day cannot be before the first.' : undefined}
        onChange={(date) => setCustomPeriod({ firstDay, lastDay: date?.getTime() ?? null })}
      />
      <Button
        label="Show this range"
        disabled={isEmpty || isReversed}
        onPress={() => selectPeriod({ firstDay, lastDay })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sectionLabel: { paddingHorizontal: 0 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.xs },
});
