import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { createThemedStyles, maxFontScales, radii, sizes, spacing, useTheme } from './theme';

export interface ScreenHeaderProps {
  title: string;
  /** The small line above the title. */
  eyebrow?: string;
  /** Adds the Back button. */
  onBack?: () => void;
  /** Controls at the end of the title row. */
  actions?: ReactNode;
  /** Shown below the title row, such as a SearchField. */
  children?: ReactNode;
}

export function ScreenHeader({ title, eyebrow, onBack, actions, children }: ScreenHeaderProps) {
  const { gradients } = useTheme();
  const styles = useStyles();
  const paddingTop = Math.max(useSafeAreaInsets().top + spacing.xs, spacing.lg);

  return (
    <LinearGradient colors={gradients.header} start={[0, 0]} end={[1, 1]} style={[styles.header, { paddingTop }]}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <View style={styles.titleRow}>
        {onBack && (
          <IconButton icon="arrow-back" label="Back" variant="header" onPress={() => onBack()} style={styles.back} />
        )}
        <View style={styles.titles}>
          {eyebrow ? (
            <Text variant="eyebrow" color="onBrand" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.compact}>
              {eyebrow}
            </Text>
          ) : null}
          <Text
            role="heading"
            variant={onBack ? 'sheetTitle' : 'screenTitle'}
            color="onBrand"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {title}
          </Text>
        </View>
        {actions}
      </View>
      {children}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    // Content such as the map can extend under the round corners.
    zIndex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: 14,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  circle: { position: 'absolute', borderRadius: radii.full, backgroundColor: colors.headerDecoration },
  topCircle: { top: -44, right: -24, width: 130, height: 130 },
  bottomCircle: { bottom: -40, left: -34, width: 100, height: 100 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
  back: { marginRight: spacing.xs },
  titles: { flex: 1, minWidth: '33%' },
}));
