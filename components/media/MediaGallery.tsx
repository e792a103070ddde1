import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { listNewestFirst } from '../../domain/photos';
import { formatCount } from '../../domain/text';
import type { Job } from '../../domain/types';
import { SectionText } from '../jobDetail/SectionText';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { spacing } from '../ui/theme';
import { MediaTile } from './MediaTile';

/** Whole rows that hold the photos of one capture. The rest are in a virtualized list on their own screen. */
const MAX_TILE_COUNT = 12;

interface MediaGalleryProps {
  job: Job;
}

export function MediaGallery({ job }: MediaGalleryProps) {
  const navigation = useNavigation();
  const photoCount = job.media.length;

  return (
    <>
      <SectionLabel title="Photos" detail={photoCount > 0 ? formatCount(photoCount, 'photo') : undefined} />
      <ListGroup>
        {photoCount === 0 ? (
          <SectionText emptyMessage="No photos yet." />
        ) : (
          <View style={styles.grid}>
            {listNewestFirst(job.media)
              .slice(0, MAX_TILE_COUNT)
              .map((media, index) => (
                <MediaTile key={media.id} media={media} index={index} />
              ))}
          </View>
        )}
        <View style={styles.actions}>
          <Button
            label="Add photos"
            icon="camera-outline"
            variant="plain"
            size="small"
            style={styles.action}
            onPress={() => navigation.navigate('PhotoCapture', { jobId: job.id })}
          />
          {photoCount > MAX_TILE_COUNT && (
            <Button
              label={`Show all ${photoCount}`}
              icon="grid-outline"
              variant="plain"
              size="small"
              style={styles.action}
              onPress={() => navigation.navigate('PhotoGrid', { jobId: job.id })}
            />
          )}
        </View>
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  actions: { flexDirection: 'row' },
  action: { flex: 1 },
});
