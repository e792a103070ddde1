import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from './theme';

/** Returns the distance from the bottom of the window to the floating tab bar. */
export const useTabBarOffset = () => Math.max(useSafeAreaInsets().bottom, spacing.lg);

/** Returns the distance from the bottom of the window to just above the floating tab bar. */
export const useTabBarClearance = () => useTabBarOffset() + sizes.tabBar + spacing.md;

/** Returns the bottom padding that keeps content clear of the tab bar in a tab, and of the home indicator elsewhere. */
export function useBottomClearance(): number {
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  const tabBarClearance = useTabBarClearance();
  const insets = useSafeAreaInsets();
  return isInsideTab ? tabBarClearance : insets.bottom + spacing.lg;
}
