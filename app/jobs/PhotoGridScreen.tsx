import { FlatList, StyleSheet } from 'react-native';

import { JobHeader } from '../../components/jobDetail/JobHeader';
import { GRID_COLUMN_COUNT, MediaTile } from '../../components/media/MediaTile';
import { Screen } from '../../components/ui/Screen';
import { spacing } from '../../components/ui/theme';
import { useBottomClearance } from '../../components/ui/useBottomClearance';
import { listNewestFirst } from '../../domain/photos';
import { formatCount } from '../../domain/text';
import { useJob } from '../../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';
import { MissingJobScreen } from './MissingJobScreen';

export function PhotoGridScreen({ route }: StackScreenProps<'PhotoGrid'>) {
  const { jobId } = route.params;
  const job = useJob(jobId);
  const paddingBottom = useBottomClearance();
  if (!job) return <MissingJobScreen jobId={jobId} />;

  const title = formatCount(job.media.length, 'photo');
  return (
    <Screen header={<JobHeader job={job} title={title} />}>
      <FlatList
        data={listNewestFirst(job.media)}
        numColumns={GRID_COLUMN_COUNT}
        // Each mounted tile downloads its thumbnail.
        initialNumToRender={7}
        windowSize={3}
        renderItem={({ item, index }) => <MediaTile media={item} index={index} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.sm },
});
