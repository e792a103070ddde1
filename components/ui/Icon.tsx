// The package's root module would add every icon font to the bundle.
import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, useTheme } from './theme';

export const ICON_FONT_SOURCES = Ionicons.font;

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the surrounding control or text carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
