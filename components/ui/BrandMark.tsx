import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from './theme';

const SPOKE_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);

interface BrandMarkProps {
  size: number;
  /** Multiplies every line width. */
  strokeScale?: number;
}

export function BrandMark({ size, strokeScale = 1 }: BrandMarkProps) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      <G fill="none" stroke={colors.primary}>
        <Circle r={46.5} strokeWidth={7 * strokeScale} />
        <Circle r={7} strokeWidth={3 * strokeScale} />
        {SPOKE_ANGLES.map((angle) => (
          <Path key={angle} d="M7.2 0V-46" strokeWidth={2.4 * strokeScale} transform={`rotate(${angle})`} />
        ))}
      </G>
    </Svg>
  );
}
