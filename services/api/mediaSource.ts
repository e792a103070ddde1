import type { ImageSource } from 'expo-image';

import type { Media } from '../../domain/types';

export type MediaSize = 'thumbnail' | 'full';

export function buildMediaSource(
  apiUrl: string,
  token: string,
  { id, jobId }: Pick<Media, 'id' | 'jobId'>,
  size: MediaSize,
): ImageSource {
  const query = size === 'thumbnail' ? '?size=thumbnail' : '';
  return {
    uri: `${apiUrl}/jobs/${jobId}/media/${id}${query}`,
    headers: { Authorization: `Bearer ${token}` },
    cacheKey: `${id}-${size}`,
  };
}
