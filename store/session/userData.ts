import type { CoreServices, PhotoFiles } from '../../services/coreServices';
import { CACHE_KEY_PREFIX } from '../persistence/CacheStorage';
import { ScopedStorage } from '../persistence/ScopedStorage';

/** The name starts with the user id, since several users can have unsent photos on one phone. */
export const getPhotoFileName = (userId: string, mediaId: string) => `${userId}_${mediaId}.jpg`;

export async function listPhotoFileNames(photoFiles: PhotoFiles, userId: string): Promise<string[]> {
  return (await photoFiles.listFileNames()).filter((fileName) => fileName.startsWith(userId));
}

/** Deletes what the server can supply again. The outbox, unsent photos and drafts stay. */
export async function deleteCachedData(services: CoreServices, userId: string): Promise<void> {
  await new ScopedStorage(services.storage, userId).removeByPrefix(CACHE_KEY_PREFIX);
  await services.photoFiles.clearImageCache();
  await services.documentCache.clear();
}

export async function deleteAllData(services: CoreServices, userId: string): Promise<void> {
  const { photoFiles, storage } = services;
  await new ScopedStorage(storage, userId).removeByPrefix('');
  for (const fileName of await listPhotoFileNames(photoFiles, userId)) await photoFiles.removeFile(fileName);
  await photoFiles.clearImageCache();
  await services.documentCache.clear();
}
