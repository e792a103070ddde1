import { LIMITS } from '../constants/rules.generated';
import { removeInvalidCharacters } from './fieldSchemas';
import type { NewEntry } from './outbox/entries';
import { formatCount } from './text';
import type { Media } from './types';

export type PhotoSource = 'camera' | 'library';

export interface Dimensions {
  width: number;
  height: number;
}

/** The job that photos are taken for, with what an outbox entry needs while no workspace is loaded. */
export interface CaptureTarget {
  orgId: string;
  jobId: string;
  subject: string;
}

/** A photo that is stored on the device and not yet in the outbox. */
export interface PhotoDraft extends CaptureTarget, Dimensions {
  mediaId: string;
  fileName: string;
  caption: string;
  /** Epoch milliseconds. The server orders a job's photos by it. */
  capturedAt: number;
}

/** The number of picked photos that were not stored, by cause. */
export interface SkippedCounts {
  failedCount: number;
  /** Above MAX_PHOTO_BYTES after conversion. */
  oversizedCount: number;
  /** Past the capture limit. */
  excessCount: number;
}

const MAX_PHOTO_MEGABYTES = LIMITS.MAX_PHOTO_BYTES / 2 ** 20;

/** A job lists its photos oldest first, followed by those that are not uploaded yet. */
export const listNewestFirst = (media: readonly Media[]) => [...media].reverse();

/** Returns how many photos one capture can add to a job that has `photoCount`. */
export function getCaptureLimit(photoCount: number): number {
  return Math.max(0, Math.min(LIMITS.MAX_PHOTOS_PER_ACTION, LIMITS.MAX_PHOTOS_PER_JOB - photoCount));
}

/** Returns text for the user, which is empty when no photo was skipped. */
export function describeSkippedPhotos(counts: SkippedCounts, captureLimit: number): string {
  const { failedCount, oversizedCount, excessCount } = counts;
  const sentences = [
    failedCount > 0 &&
      `${formatCount(failedCount, 'photo')} could not be saved: the file is damaged or this phone is full.`,
    oversizedCount > 0 && `${formatCount(oversizedCount, 'photo')} left out: larger than ${MAX_PHOTO_MEGABYTES} MB.`,
    excessCount > 0 && `${formatCount(excessCount, 'photo')} left out: the limit here is ${captureLimit}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Scales down to MAX_PHOTO_SIDE_PIXELS on the longest side, and never up. */
export function getUploadDimensions({ width, height }: Dimensions): Dimensions {
  const scale = Math.min(1, LIMITS.MAX_PHOTO_SIDE_PIXELS / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function buildUploadEntry(draft: PhotoDraft): NewEntry {
  const { orgId, subject, jobId, mediaId, fileName, width, height } = draft;
  const caption = removeInvalidCharacters(draft.caption).trim() || null;
  const createdAt = new Date(draft.capturedAt).toISOString();
  return {
    op: 'media.upload',
    orgId,
    subject,
    createdAt,
    payload: { jobId, mediaId, fileName, caption, width, height },
  };
}
