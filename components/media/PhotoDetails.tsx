import { ScrollView, StyleSheet, View } from 'react-native';

import { formatDateTime } from '../../domain/dateFormat';
import { getErrorMessage } from '../../domain/errorMessages';
import type { Media } from '../../domain/types';
import { useMemberName } from '../../hooks/useMemberName';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { useToday } from '../../hooks/useToday';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { UPLOAD_APPEARANCE } from './uploadAppearance';

interface PhotoDetailsProps {
  media: Media;
  /** Called after the photo is discarded. */
  onDiscard: () => void;
}

/** The caption, author, time and upload state below the viewer's photo. */
export function PhotoDetails({ media, onDiscard }: PhotoDetailsProps) {
  const today = useToday();
  const authorName = useMemberName(media.uploaderId);
  const { uploadState, progress, errorCode, retryUpload, discardPhoto } = usePhotoUpload(media);

  async function handleDiscardPress(): Promise<void> {
    if (await discardPhoto()) onDiscard();
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      {media.caption ? <Text weight="medium">{media.caption}</Text> : null}
      <View style={styles.row}>
        <View style={styles.author}>
          <Text variant="detail" weight="semibold" numberOfLines={1}>
            {authorName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDateTime(media.createdAt, today)}
          </Text>
        </View>
        <Pill {...UPLOAD_APPEARANCE[uploadState]} />
      </View>
      {uploadState === 'uploading' && <ProgressBar fraction={progress} label="Upload" />}
      {uploadState === 'failed' && (
        <Banner
          variant="error"
          message={getErrorMessage(errorCode)}
          action={{ label: 'Retry', onPress: retryUpload }}
        />
      )}
      {(uploadState === 'queued' || uploadState === 'failed') && (
        <Button label="Discard photo" icon="trash-outline" variant="danger" size="small" onPress={handleDiscardPress} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '45%' },
  // The minimum holds two lines of caption, so that the photo keeps its size from one page to the next.
  content: { minHeight: 128, justifyContent: 'flex-end', gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  author: { flex: 1 },
});
