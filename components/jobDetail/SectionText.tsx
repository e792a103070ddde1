import { StyleSheet } from 'react-native';

import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

interface SectionTextProps {
  text?: string;
  /** Shown when there is no `text`. */
  emptyMessage: string;
}

/** A paragraph as a row of a ListGroup. */
export function SectionText({ text, emptyMessage }: SectionTextProps) {
  return (
    <Text selectable={Boolean(text)} color={text ? 'text' : 'textSecondary'} style={styles.text}>
      {text || emptyMessage}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
