import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import type { AppContext } from '../../core/context.js';
import type { Queryable } from '../../core/database.js';
import { ApiError } from '../../core/errors.js';
import type { Caller } from '../auth/tokens.service.js';
import { jobs, media } from '../jobs/jobs.tables.js';
import { requireMember, writeOrganization } from '../organizations/access.service.js';
import { requireCapacity } from '../sync/operationRules.js';
import type { MediaFields, PhotoSize, StoredMedia } from './media.validation.js';
import { getStorageKey, readPhotoFile, writePhotoFiles } from './mediaFiles.js';
import type { ProcessedPhoto } from './photoProcessing.js';

interface PhotoUpload extends MediaFields {
  orgId: string;
  jobId: string;
  photo: ProcessedPhoto;
}

export async function requireJobMember(database: Queryable, caller: Caller, jobId: string) {
  const [job] = await database.select({ orgId: jobs.orgId }).from(jobs).where(eq(jobs.id, jobId));
  if (!job) throw new ApiError('JOB_NOT_FOUND', `job ${jobId} does not exist`);
  return requireMember(database, caller, job.orgId);
}

async function findMedia(database: Queryable, jobId: string, mediaId: string): Promise<StoredMedia | undefined> {
  const [storedMedia] = await database
    .select({ id: media.id, storageKey: media.storageKey })
    .from(media)
    .where(and(eq(media.id, mediaId), eq(media.jobId, jobId)));
  return storedMedia;
}

/**
 * The files are written under the organization lock, after the row is inserted. A concurrent job.delete therefore
 * either commits first, and nothing is written, or commits later and deletes the files.
 */
export function storePhoto(context: AppContext, caller: Caller, upload: PhotoUpload): Promise<StoredMedia> {
  const { orgId, jobId, photo, id = randomUUID() } = upload;
  return writeOrganization(context.database, caller, orgId, async ({ transaction, userId, logChange }) => {
    await requireJobMember(transaction, caller, jobId);
    const existingMedia = await findMedia(transaction, jobId, id);
    if (existingMedia) return existingMedia;
    requireCapacity('MAX_PHOTOS_PER_JOB', await transaction.$count(media, eq(media.jobId, jobId)), 'media');

    const now = Date.now();
    const storageKey = getStorageKey(orgId, jobId, id);
    const { rowCount } = await transaction
      .insert(media)
      .values({
        id,
        jobId,
        uploaderId: userId,
        storageKey,
        caption: upload.caption || null,
        width: photo.width,
        height: photo.height,
        createdAt: new Date(upload.createdAt ? Math.min(Date.parse(upload.createdAt), now) : now),
      })
      .onConflictDoNothing();
    if (rowCount === 0) throw new ApiError('DUPLICATE_ID', `media ${id} belongs to another job`, { field: 'id' });

    await writePhotoFiles(context, storageKey, photo.files);
    logChange('job', jobId);
    return { id, storageKey };
  });
}

export async function loadPhoto(context: AppContext, jobId: string, mediaId: string, size: PhotoSize): Promise<Buffer> {
  const storedMedia = await findMedia(context.database, jobId, mediaId);
  const file = storedMedia && (await readPhotoFile(context, storedMedia.storageKey, size));
  if (!file) throw new ApiError('MEDIA_NOT_FOUND', `job ${jobId} has no media ${mediaId}`);
  return file;
}
