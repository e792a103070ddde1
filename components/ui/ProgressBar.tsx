import { type DimensionValue, View } from 'react-native';

import { type ColorName, createThemedStyles, radii, useTheme } from './theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  width?: DimensionValue;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, width = '100%', color = 'primary' }: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { width }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 5, borderRadius: radii.full, backgroundColor: colors.elevated, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.full },
}));
