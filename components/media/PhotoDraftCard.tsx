import { View } from 'react-native';

import { LIMITS } from '../../constants/rules.generated';
import type { PhotoDraft } from '../../domain/photos';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { createThemedStyles, radii, spacing } from '../ui/theme';
import { LocalPhoto } from './LocalPhoto';

interface PhotoDraftCardProps {
  draft: PhotoDraft;
  photoNumber: number;
  isRemovable: boolean;
  onChangeCaption: (caption: string) => void;
  onRemove: () => void;
}

export function PhotoDraftCard({ draft, photoNumber, isRemovable, onChangeCaption, onRemove }: PhotoDraftCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <LocalPhoto fileName={draft.fileName} style={styles.photo} />
      <View style={styles.fields}>
        <View style={styles.titleRow}>
          <Text weight="semibold">Photo {photoNumber}</Text>
          <IconButton
            icon="trash-outline"
            label={`Remove photo ${photoNumber}`}
            variant="plain"
            disabled={!isRemovable}
            onPress={onRemove}
            style={styles.remove}
          />
        </View>
        <TextField
          label="Caption (optional)"
          aria-label={`Caption for photo ${photoNumber}`}
          placeholder="What does it show?"
          value={draft.caption}
          maxLength={LIMITS.MAX_NAME_LENGTH}
          enterKeyHint="done"
          onChangeText={onChangeCaption}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  photo: { width: 104, height: 104, borderRadius: radii.input, backgroundColor: colors.elevated },
  fields: { flex: 1, justifyContent: 'space-between' },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between' },
  remove: { margin: -spacing.sm },
}));
