import { StyleSheet, View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { sizes, spacing } from '../ui/theme';

interface EditableItemRowProps {
  title: string;
  index: number;
  itemCount: number;
  onRename: () => void;
  onMove: (targetIndex: number) => void;
  onDelete: () => void;
}

export function EditableItemRow({ title, index, itemCount, onRename, onMove, onDelete }: EditableItemRowProps) {
  return (
    <View style={styles.row}>
      <Pressable aria-label={`Rename ${title}`} onPress={onRename} style={styles.title}>
        <Text>{title}</Text>
      </Pressable>
      <IconButton
        icon="arrow-up"
        label={`Move ${title} up`}
        variant="plain"
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${title} down`}
        variant="plain"
        disabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
      <IconButton icon="trash-outline" label={`Delete ${title}`} variant="plain" color="danger" onPress={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  title: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.quickAction,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
});
