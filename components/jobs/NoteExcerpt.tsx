import { View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles, radii, spacing } from '../ui/theme';

interface NoteExcerptProps {
  text: string;
}

/** The part of a note that matches a search. */
export function NoteExcerpt({ text }: NoteExcerptProps) {
  const styles = useStyles();
  return (
    <View style={styles.excerpt}>
      <Icon name="document-text-outline" size={16} color="primary" />
      <Text variant="detail" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  excerpt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
}));
