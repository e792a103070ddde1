import { Mutex } from 'async-mutex';

import { LIMITS } from '../../constants/rules.generated';
import {
  buildUploadEntry,
  type CaptureTarget,
  type PhotoDraft,
  type PhotoSource,
  type SkippedCounts,
} from '../../domain/photos';
import type { Services } from '../../services/types';
import { ScopedStorage } from '../persistence/ScopedStorage';
import type { Session } from '../session/session';
import { getPhotoFileName, listPhotoFileNames } from '../session/userData';

const DRAFT_KEY_PREFIX = 'photoDraft/';
const TARGET_KEY = 'captureTarget';

const getDraftKey = ({ mediaId }: PhotoDraft) => DRAFT_KEY_PREFIX + mediaId;

type PhotoServices = Pick<Services, 'clock' | 'createId' | 'imageProcessor' | 'photoFiles' | 'photoPicker' | 'storage'>;

interface CaptureRequest {
  target: CaptureTarget;
  source: PhotoSource;
  maxCount: number;
  /** Called for each photo as soon as it is stored. */
  onDraft(draft: PhotoDraft): void;
}

type CaptureResult = { status: 'denied' } | ({ status: 'finished' } & SkippedCounts);

class OversizedPhotoError extends Error {}

/**
 * Stores one user's photos between the picker and the outbox. A draft that the user does not discard is uploaded. The
 * mutex keeps cleanup away from a file whose record is not written yet.
 */
export class PhotoDrafts {
  private readonly mutex = new Mutex();
  private readonly storage: ScopedStorage;

  constructor(
    private readonly session: Session,
    private readonly services: PhotoServices,
  ) {
    // A 401 closes `session.storage`, and a picker that is open at that moment still returns its photos.
    this.storage = new ScopedStorage(services.storage, session.credentials.userId);
  }

  capturePhotos({ target, source, maxCount, onDraft }: CaptureRequest): Promise<CaptureResult> {
    return this.mutex.runExclusive(async () => {
      // Android can end the activity while the picker is open. Its result then belongs to the latest target.
      await this.storage.writeValues([[TARGET_KEY, JSON.stringify(target)]]);
      const result = await this.services.photoPicker.pickPhotos(source, maxCount);
      if (result.status === 'denied') return result;

      const errors = await this.storePhotos(result.uris.slice(0, maxCount), target, onDraft);
      const oversizedCount = errors.filter((error) => error instanceof OversizedPhotoError).length;
      const excessCount = Math.max(0, result.uris.length - maxCount);
      return { status: 'finished', failedCount: errors.length - oversizedCount, oversizedCount, excessCount };
    });
  }

  saveDraft(draft: PhotoDraft): Promise<void> {
    return this.storage.writeValues([[getDraftKey(draft), JSON.stringify(draft)]]);
  }

  async discardDrafts(drafts: readonly PhotoDraft[]): Promise<void> {
    await this.removeRecords(drafts);
    for (const { fileName } of drafts) await this.services.photoFiles.removeFile(fileName);
  }

  /** Moves `drafts` to the outbox. A rejection means that none was moved. */
  async queueDrafts(drafts: readonly PhotoDraft[]): Promise<void> {
    await this.session.sync.saveEntries(drafts.map(buildUploadEntry));
    // The photos are saved at this point, and queueStoredDrafts skips a record that is left behind.
    await this.removeRecords(drafts).catch(() => {});
  }

  /** Waits for a capture in progress, then moves every draft to the outbox. Resolves to those drafts. */
  queueRemainingDrafts(): Promise<PhotoDraft[]> {
    return this.mutex.runExclusive(() => this.queueStoredDrafts());
  }

  /** Finishes the capture that a restart interrupted. Resolves to the drafts that it moved to the outbox. */
  recoverDrafts(): Promise<PhotoDraft[]> {
    return this.mutex.runExclusive(async () => {
      await this.removeUnreferencedFiles();
      const storedDrafts = await this.queueStoredDrafts();
      await this.storePendingPhotos();
      return [...storedDrafts, ...(await this.queueStoredDrafts())];
    });
  }

  /** Converts one photo at a time, to bound memory. Resolves to the error of each photo that was not stored. */
  private async storePhotos(
    uris: string[],
    target: CaptureTarget,
    onDraft?: CaptureRequest['onDraft'],
  ): Promise<unknown[]> {
    const errors: unknown[] = [];
    for (const uri of uris) await this.storePhoto(uri, target).then(onDraft, (error) => errors.push(error));
    return errors;
  }

  private async storePhoto(sourceUri: string, target: CaptureTarget): Promise<PhotoDraft> {
    const { clock, createId, imageProcessor, photoFiles } = this.services;
    const mediaId = createId();
    const fileName = getPhotoFileName(this.session.credentials.userId, mediaId);
    const { uri, width, height } = await imageProcessor.convertToJpeg(sourceUri);
    const byteCount = await photoFiles.getByteCount(uri);
    if (byteCount > LIMITS.MAX_PHOTO_BYTES) {
      throw new OversizedPhotoError(`byteCount ${byteCount} exceeds MAX_PHOTO_BYTES ${LIMITS.MAX_PHOTO_BYTES}`);
    }
    // Unlike a 401, a sign-out must leave no data on the device.
    if (!(await this.readTarget())) throw new Error(`a sign-out deleted ${TARGET_KEY} during the capture`);
    await photoFiles.saveFile(uri, fileName);

    const draft = { ...target, mediaId, fileName, width, height, caption: '', capturedAt: clock.getTime() };
    await this.saveDraft(draft);
    return draft;
  }

  private async storePendingPhotos(): Promise<void> {
    const target = await this.readTarget();
    if (!target) return;
    const uris = await this.services.photoPicker.getPendingUris();
    const errors = await this.storePhotos(uris.slice(0, LIMITS.MAX_PHOTOS_PER_ACTION), target);
    if (errors.length > 0) throw errors[0];
  }

  private async queueStoredDrafts(): Promise<PhotoDraft[]> {
    const drafts = await this.readDrafts();
    if (drafts.length === 0) return [];

    // A record can outlast its move to the outbox. Its file is then in the outbox, or was deleted after the upload.
    const outboxFileNames = new Set(this.listOutboxFileNames());
    const fileNames = new Set(await this.services.photoFiles.listFileNames());
    const newDrafts = drafts.filter(({ fileName }) => fileNames.has(fileName) && !outboxFileNames.has(fileName));

    await this.session.sync.saveEntries(newDrafts.map(buildUploadEntry));
    await this.removeRecords(drafts);
    return newDrafts;
  }

  private async removeUnreferencedFiles(): Promise<void> {
    const { photoFiles } = this.services;
    const draftFileNames = (await this.readDrafts()).map(({ fileName }) => fileName);
    const referencedFileNames = new Set([...draftFileNames, ...this.listOutboxFileNames()]);
    for (const fileName of await listPhotoFileNames(photoFiles, this.session.credentials.userId)) {
      if (!referencedFileNames.has(fileName)) await photoFiles.removeFile(fileName);
    }
  }

  private async readTarget(): Promise<CaptureTarget | undefined> {
    const [target] = await this.storage.readRecords<CaptureTarget>([TARGET_KEY], ({ jobId }) => Boolean(jobId));
    return target;
  }

  private async readDrafts(): Promise<PhotoDraft[]> {
    const keys = await this.storage.listKeys(DRAFT_KEY_PREFIX);
    const drafts = await this.storage.readRecords<PhotoDraft>(keys, ({ fileName }) => Boolean(fileName));
    return drafts.sort((first, second) => first.capturedAt - second.capturedAt);
  }

  private removeRecords(drafts: readonly PhotoDraft[]): Promise<void> {
    return this.storage.removeValues(drafts.map(getDraftKey));
  }

  private listOutboxFileNames(): string[] {
    return this.session.outbox.entries.flatMap(({ op, payload }) => (op === 'media.upload' ? payload.fileName : []));
  }
}
