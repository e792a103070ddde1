import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { createThemedStyles, getTint, maxFontScales, radii, sizes, spacing, useTheme } from './theme';
import { useTabBarOffset } from './useBottomClearance';

interface TabBarProps extends BottomTabBarProps {
  iconsByRoute: Record<string, { selected: IconName; unselected: IconName }>;
}

export function TabBar({ state, navigation, iconsByRoute }: TabBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const bottom = useTabBarOffset();

  function selectTab({ key, name }: { key: string; name: string }) {
    // `useScrollToTop` listens for this event.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <>
      {/* Fades the content that would show, cut off, in the gap under the bar. */}
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.7]}
        style={[styles.fade, { height: bottom + radii.tabBar }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const icons = iconsByRoute[route.name];
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              {icons && <Icon name={isSelected ? icons.selected : icons.unselected} size={22} color={color} />}
              <Text
                variant="actionLabel"
                weight={isSelected ? 'semibold' : 'regular'}
                color={color}
                maxFontSizeMultiplier={maxFontScales.compact}
              >
                {route.name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fade: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: 6,
    borderRadius: radii.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
  selected: { backgroundColor: getTint(colors.primary) },
}));
