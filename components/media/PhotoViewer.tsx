import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { Dimensions } from '../../domain/photos';
import type { Media } from '../../domain/types';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { createThemedStyles, spacing } from '../ui/theme';
import { MediaImage } from './MediaImage';
import { PhotoDetails } from './PhotoDetails';

interface PhotoViewerProps {
  photos: Media[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [viewport, setViewport] = useState<Dimensions>(useWindowDimensions());
  const currentPhoto = photos[index];

  function showPhoto(nextIndex: number): void {
    setIndex(nextIndex);
    galleryRef.current?.setIndex(nextIndex);
  }

  return (
    <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.toolbar}>
        <IconButton icon="close" label="Close" variant="header" onPress={onClose} />
        <Text role="heading" aria-live="polite" variant="cardTitle" style={styles.title}>
          {index + 1} of {photos.length}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous photo"
          variant="header"
          disabled={index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next photo"
          variant="header"
          disabled={index === photos.length - 1}
          onPress={() => showPhoto(index + 1)}
        />
      </View>
      <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          // A decoded photo takes up to 16 MB.
          windowSize={3}
          maxScale={4}
          gap={spacing.lg}
          tapOnEdgeToItem={false}
          keyExtractor={({ id }) => id}
          onIndexChange={setIndex}
          renderItem={(media) => (
            <View style={fitContainer(media.width / media.height, viewport)}>
              <MediaImage media={media} size="full" />
            </View>
          )}
        />
      </View>
      {currentPhoto && <PhotoDetails media={currentPhoto} onDiscard={onClose} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.photoBackground },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, marginLeft: spacing.xs },
  viewport: { flex: 1 },
}));
