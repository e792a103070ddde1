import { access, constants, mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { AppContext } from '../../core/context.js';
import { describeError } from '../../core/logger.js';
import type { PhotoSize } from './media.validation.js';

/** The path of the full-size file, relative to MEDIA_DIRECTORY. */
export const getStorageKey = (orgId: string, jobId: string, mediaId: string) => `${orgId}/${jobId}/${mediaId}.jpg`;

function getFilePath({ config }: AppContext, storageKey: string, size: PhotoSize): string {
  const relativePath = size === 'full' ? storageKey : storageKey.replace(/\.jpg$/, '.thumbnail.jpg');
  return path.resolve(config.MEDIA_DIRECTORY, relativePath);
}

/** Creates the directory if it is missing. Throws if it is not writable. */
export async function prepareMediaDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new Error(`Cannot write to MEDIA_DIRECTORY: ${(error as Error).message}`, { cause: error });
  }
}

/** A new directory entry survives a power failure only after its directory is flushed. Windows has no such call. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** Resolves when both files are durable. */
export async function writePhotoFiles(
  context: AppContext,
  storageKey: string,
  files: Record<PhotoSize, Buffer>,
): Promise<void> {
  const jobDirectory = path.dirname(getFilePath(context, storageKey, 'full'));
  const organizationDirectory = path.dirname(jobDirectory);
  await mkdir(jobDirectory, { recursive: true });
  await writeFile(getFilePath(context, storageKey, 'full'), files.full, { flush: true });
  await writeFile(getFilePath(context, storageKey, 'thumbnail'), files.thumbnail, { flush: true });
  await Promise.all([jobDirectory, organizationDirectory, context.config.MEDIA_DIRECTORY].map(flushDirectory));
}

/** Returns null if the file does not exist. */
export function readPhotoFile(context: AppContext, storageKey: string, size: PhotoSize): Promise<Buffer | null> {
  return readFile(getFilePath(context, storageKey, size)).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });
}

/** Runs after the commit that deleted the rows, so a failure is logged and does not fail the request. */
async function deleteDirectory({ config, logger }: AppContext, ...segments: string[]): Promise<void> {
  const directory = path.resolve(config.MEDIA_DIRECTORY, ...segments);
  await rm(directory, { recursive: true, force: true }).catch((error: unknown) => {
    logger.error('media deletion failed', { directory, error: describeError(error) });
  });
}

export const deleteJobFiles = (context: AppContext, orgId: string, jobId: string) =>
  deleteDirectory(context, orgId, jobId);

export const deleteOrganizationFiles = (context: AppContext, orgId: string) => deleteDirectory(context, orgId);
