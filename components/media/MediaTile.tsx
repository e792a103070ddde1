import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Media } from '../../domain/types';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { createThemedStyles, maxFontScales, radii, spacing } from '../ui/theme';
import { MediaImage } from './MediaImage';
import { UPLOAD_APPEARANCE } from './uploadAppearance';

export const GRID_COLUMN_COUNT = 3;

interface MediaTileProps {
  media: Media;
  index: number;
}

/** One cell of a photo grid. */
export function MediaTile({ media, index }: MediaTileProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { uploadState, progress, retryUpload } = usePhotoUpload(media);
  const { label, icon, color } = UPLOAD_APPEARANCE[uploadState];
  const photoNumber = index + 1;

  return (
    <View style={styles.cell}>
      <Pressable
        aria-label={[`Photo ${photoNumber}`, media.caption, label].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('PhotoViewer', { jobId: media.jobId, mediaId: media.id })}
        style={styles.tile}
      >
        <MediaImage media={media} size="thumbnail" />
      </Pressable>
      <View style={styles.badge}>
        <Icon name={icon} size={14} color={color} />
        {uploadState === 'uploading' && (
          <ProgressBar fraction={progress} width={48} label={`Upload of photo ${photoNumber}`} />
        )}
        {(uploadState === 'queued' || uploadState === 'failed') && (
          <Text variant="actionLabel" weight="semibold" color={color} maxFontSizeMultiplier={maxFontScales.compact}>
            {label}
          </Text>
        )}
      </View>
      {uploadState === 'failed' && (
        <IconButton
          icon="refresh"
          label={`Retry photo ${photoNumber}`}
          variant="outlined"
          onPress={retryUpload}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { width: `${Math.floor(10_000 / GRID_COLUMN_COUNT) / 100}%` as const, padding: spacing.xs },
  tile: { aspectRatio: 1, borderRadius: radii.input, backgroundColor: colors.elevated, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 22,
    paddingHorizontal: 6,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  retry: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
