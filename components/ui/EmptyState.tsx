import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createThemedStyles, getTint, radii, spacing, useTheme } from './theme';

const SHORT_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** The reason, and what to do next. */
  message: string;
  /** Uses the small illustration of short windows in every window. */
  isCompact?: boolean;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, isCompact = false, children }: EmptyStateProps) {
  const { gradients } = useTheme();
  const styles = useStyles();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const diameter = isCompact || isShortWindow ? 64 : 128;

  return (
    <View style={styles.container}>
      <View style={[styles.ring, { padding: diameter / 9 }]}>
        <LinearGradient
          colors={gradients.illustration}
          start={[0, 0]}
          end={[1, 1]}
          style={[styles.circle, { width: diameter, height: diameter }]}
        >
          <Icon name={icon} size={diameter / 2} color="onBrand" />
        </LinearGradient>
      </View>
      <Text role="heading" variant="sheetTitle" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ gradients }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  ring: { borderRadius: radii.full, backgroundColor: getTint(gradients.illustration[0]) },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  text: { maxWidth: '100%', textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.md },
}));
