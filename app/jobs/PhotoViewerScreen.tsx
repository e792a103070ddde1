import { useState } from 'react';

import { PhotoViewer } from '../../components/media/PhotoViewer';
import { ThemeProvider, THEMES } from '../../components/ui/theme';
import { listNewestFirst } from '../../domain/photos';
import { useJob } from '../../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';
import { MissingJobScreen } from './MissingJobScreen';

export function PhotoViewerScreen({ navigation, route }: StackScreenProps<'PhotoViewer'>) {
  const { jobId, mediaId } = route.params;
  const job = useJob(jobId);
  // The order is fixed on opening, so that a photo from another phone does not replace the one on screen.
  const [initialPhotos] = useState(() => listNewestFirst(job?.media ?? []));
  if (!job) return <MissingJobScreen jobId={jobId} />;

  const photosById = new Map(job.media.map((media) => [media.id, media]));
  return (
    <ThemeProvider value={THEMES.dark}>
      <PhotoViewer
        photos={initialPhotos.map((media) => photosById.get(media.id) ?? media)}
        initialIndex={initialPhotos.findIndex(({ id }) => id === mediaId)}
        onClose={() => navigation.goBack()}
      />
    </ThemeProvider>
  );
}
