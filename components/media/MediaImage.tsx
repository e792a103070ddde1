import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../contexts/SessionContext';
import type { Media } from '../../domain/types';
import { useLocalPhotoSource } from '../../hooks/useLocalPhotoSource';
import { useAppSelector } from '../../hooks/useStore';
import { buildMediaSource, type MediaSize } from '../../services/api/mediaSource';
import type { RootState } from '../../store/createStore';
import { selectSyncError } from '../../store/selectors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { maxFontScales, motion, spacing } from '../ui/theme';

const FAILURE_MESSAGES = {
  thumbnail: { offline: 'Needs a connection', online: 'Could not load' },
  full: {
    offline: 'This photo needs a connection to load.',
    online: 'This photo could not be loaded. Close it and try again.',
  },
};

const selectConnectivity = (state: RootState) =>
  state.connection.isConnected && selectSyncError(state) !== 'NO_CONNECTION' ? 'online' : 'offline';

interface MediaImageProps {
  media: Media;
  size: MediaSize;
}

/** Fills its parent. One Image shows both the local and the uploaded copy, and keeps the first until the second loads. */
export function MediaImage({ media: { id, jobId, localFileName }, size }: MediaImageProps) {
  const { credentials, services } = useSession();
  const connectivity = useAppSelector(selectConnectivity);
  const localSource = useLocalPhotoSource(localFileName);
  const serverSource = useMemo(
    () => buildMediaSource(services.apiUrl, credentials.token, { id, jobId }, size),
    [services, credentials, id, jobId, size],
  );
  const [failure, setFailure] = useState<{ connectivity: string; localFileName?: string } | null>(null);
  const isFull = size === 'full';

  // A change of connectivity or of source starts another attempt.
  if (failure && (failure.connectivity !== connectivity || failure.localFileName !== localFileName)) setFailure(null);

  if (failure) {
    return (
      <View style={[styles.failure, isFull && styles.fullFailure]}>
        <Icon
          name={connectivity === 'offline' ? 'cloud-offline-outline' : 'image-outline'}
          size={isFull ? 48 : 22}
          color="textSecondary"
        />
        <Text
          variant={isFull ? 'body' : 'actionLabel'}
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.message}
        >
          {FAILURE_MESSAGES[size][localFileName ? 'online' : connectivity]}
        </Text>
      </View>
    );
  }

  return (
    <Image
      source={localFileName ? localSource : serverSource}
      cachePolicy={localFileName ? 'memory' : 'disk'}
      contentFit={isFull ? 'contain' : 'cover'}
      // Zooming needs every pixel.
      allowDownscaling={!isFull}
      transition={motion.durationMs}
      onError={() => setFailure({ connectivity, localFileName })}
      style={StyleSheet.absoluteFill}
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({
  failure: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.sm, paddingBottom: spacing.xl },
  fullFailure: { gap: spacing.md },
  message: { textAlign: 'center' },
});
