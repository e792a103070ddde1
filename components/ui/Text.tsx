import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, fontFamilies, maxFontScales, typography, useTheme } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Overrides the variant's weight. */
  weight?: keyof typeof fontFamilies;
}

export function Text({ variant = 'body', color = 'text', weight, style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales.content}
      style={[typography[variant], { color: colors[color] }, weight && { fontFamily: fontFamilies[weight] }, style]}
      {...textProps}
    />
  );
}
