import { View } from 'react-native';

import { formatCompactTime } from '../../domain/dateFormat';
import { listProgressSteps, type ProgressStep } from '../../domain/jobProgress';
import { STATUS_LABELS } from '../../domain/status';
import type { Job } from '../../domain/types';
import { useToday } from '../../hooks/useToday';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles, getTint, maxFontScales, radii, spacing, STATUS_APPEARANCE, useTheme } from '../ui/theme';

const CIRCLE_SIZE = 32;

const STATE_LABELS = { completed: 'done', current: 'current status', notReached: 'not reached' } as const;
const ICON_COLORS = { completed: 'primary', current: 'onPrimary', notReached: 'textSecondary' } as const;

/** One half of the line that leads to `targetStep`. Without one, it is an empty spacer. */
function Connector({ targetStep }: { targetStep: ProgressStep | undefined }) {
  const styles = useStyles();
  const colorStyle = targetStep?.state === 'notReached' ? styles.notReached : styles.reached;
  return <View style={[styles.connector, targetStep && colorStyle]} />;
}

interface StepProps {
  step: ProgressStep;
  nextStep: ProgressStep | undefined;
  isFirst: boolean;
  today: Date;
}

function Step({ step, nextStep, isFirst, today }: StepProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { status, state, reachedAt } = step;
  const { icon, color } = STATUS_APPEARANCE[status];
  const label = STATUS_LABELS[status];

  return (
    <View accessible role="listitem" aria-label={`${label}, ${STATE_LABELS[state]}`} style={styles.step}>
      <View style={styles.track}>
        <Connector targetStep={isFirst ? undefined : step} />
        <View style={[styles.circle, state === 'current' ? { backgroundColor: colors[color] } : styles[state]]}>
          <Icon name={icon} size={16} color={ICON_COLORS[state]} />
        </View>
        <Connector targetStep={nextStep} />
      </View>
      <Text
        variant="actionLabel"
        weight={state === 'notReached' ? 'regular' : 'medium'}
        color={state === 'notReached' ? 'textSecondary' : 'text'}
        // With one line for each word, large text shrinks instead of breaking inside a word.
        numberOfLines={label.split(' ').length}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.label}
      >
        {label}
      </Text>
      {reachedAt ? (
        <Text
          variant="actionLabel"
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.label}
        >
          {formatCompactTime(reachedAt, today)}
        </Text>
      ) : null}
    </View>
  );
}

interface ProgressStepsProps {
  job: Job;
}

export function ProgressSteps({ job }: ProgressStepsProps) {
  const styles = useStyles();
  const today = useToday();
  const steps = listProgressSteps(job);
  return (
    <Card isPadded={false} role="list" aria-label="Progress" style={styles.card}>
      {steps.map((step, index) => (
        <Step key={step.status} step={step} nextStep={steps[index + 1]} isFirst={index === 0} today={today} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  step: { flex: 1, gap: 2 },
  track: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginVertical: 2 },
  connector: { flex: 1, height: 2 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radii.full,
  },
  reached: { backgroundColor: colors.primary },
  completed: { backgroundColor: getTint(colors.primary) },
  notReached: { backgroundColor: colors.elevated },
  label: { textAlign: 'center' },
}));
