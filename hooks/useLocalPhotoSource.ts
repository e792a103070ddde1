import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** Returns null until the URI of `fileName` is known, and when `fileName` is undefined. */
export function useLocalPhotoSource(fileName: string | undefined): ImageSource | null {
  const { photoFiles } = useServices();
  const [resolved, setResolved] = useState<{ fileName: string; source: ImageSource }>();

  useEffect(() => {
    if (fileName) void photoFiles.getUri(fileName).then((uri) => setResolved({ fileName, source: { uri } }));
  }, [fileName, photoFiles]);

  return resolved && resolved.fileName === fileName ? resolved.source : null;
}
