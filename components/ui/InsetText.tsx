import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles, radii, spacing } from './theme';

/** Selectable text, set off from the card or sheet around it. */
export function InsetText(textProps: ComponentProps<typeof Text>) {
  const styles = useStyles();
  return (
    <View style={styles.inset}>
      <Text selectable {...textProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  inset: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.background },
}));
