import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type Ref, use } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { InsideSheetContext } from './Sheet';
import { createThemedStyles, maxFontScales, typography, useTheme } from './theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** The themed input without label or border, which TextField and SearchField build on. */
export function TextInput({ style, ...inputProps }: TextInputProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  // A sheet moves above the keyboard only for its own input component.
  const Input = (use(InsideSheetContext) ? BottomSheetTextInput : NativeTextInput) as ComponentType<TextInputProps>;
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxFontScales.content}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // `lineHeight` is left out, since it moves the text of a single-line input off centre on iOS.
  input: {
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
  },
}));
