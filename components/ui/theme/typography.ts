// The package's root module would add all 18 Poppins files to the bundle.
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import type { TextStyle } from 'react-native';

export const TEXT_FONT_SOURCES = { Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold, Poppins_700Bold };

/** Android ignores `fontWeight` for custom fonts, so each weight is its own family. */
export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} satisfies Record<string, keyof typeof TEXT_FONT_SOURCES>;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 48 },
  screenTitle: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 32 },
  sheetTitle: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 28 },
  cardTitle: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 18 },
  sectionLabel: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  eyebrow: {
    fontFamily: fontFamilies.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  actionLabel: { fontFamily: fontFamilies.regular, fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** Limits on the system text size. `compact` is for headers and bars, which take their space from the content. */
export const maxFontScales = { content: 2, compact: 1.3 } as const;
