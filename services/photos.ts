import type { Dimensions, PhotoSource } from '../domain/photos';

/** `uris` is empty when the user cancels. Each is a temporary file of any image format. */
export type PickResult = { status: 'denied' } | { status: 'picked'; uris: string[] };

export interface PhotoPicker {
  /** The camera returns at most one photo. The library of an older Android version ignores `maxCount`. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickResult>;
  /** Resolves to the result of a picker that was open when Android ended the activity. Returns each result once. */
  getPendingUris(): Promise<string[]>;
}

export interface ImageProcessor {
  /** Writes an upright JPEG within MAX_PHOTO_SIDE_PIXELS to a temporary file. */
  convertToJpeg(sourceUri: string): Promise<Dimensions & { uri: string }>;
}
