import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, spacing } from './theme';

interface CardProps extends ViewProps {
  /** False for content that reaches the edges, such as rows with dividers. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
}));
