import { FlatList, StyleSheet } from 'react-native';

import type { Template } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectTemplates } from '../../store/selectors';
import { Chip } from '../ui/Chip';
import { spacing } from '../ui/theme';

interface TemplateChipsProps {
  onSelect: (template: Template) => void;
}

/** A scrolling row with one chip for each service template. Renders nothing when the organization has none. */
export function TemplateChips({ onSelect }: TemplateChipsProps) {
  const templates = useAppSelector(selectTemplates);
  if (templates.length === 0) return null;

  return (
    <FlatList
      horizontal
      data={templates}
      renderItem={({ item: template }) => (
        <Chip
          icon="add"
          label={template.name}
          count={template.itemTitles.length}
          aria-label={`Add template ${template.name}`}
          onPress={() => onSelect(template)}
        />
      )}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  // The padding keeps each chip's hit slop inside the list.
  content: { gap: spacing.sm, paddingVertical: spacing.xs },
});
