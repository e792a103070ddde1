import { type DimensionValue, View } from 'react-native';

import { radii, useTheme } from './theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** One block of a loading placeholder. */
export function Skeleton({ width = '100%', height = 14, radius = radii.full }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.elevated }} />;
}
