import sharp from 'sharp';

import { ApiError } from '../../core/errors.js';
import { LIMITS } from '../../core/rules.js';
import type { PhotoSize } from './media.validation.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const FULL_SIZE_QUALITY = 88;
const THUMBNAIL_SHORT_SIDE_PIXELS = 360;

export interface ProcessedPhoto {
  width: number;
  height: number;
  files: Record<PhotoSize, Buffer>;
}

function throwDecodingError(error: Error): never {
  throw new ApiError('INVALID_IMAGE', `file cannot be decoded: ${error.message}`, { field: 'file' });
}

/** Returns the photo and its thumbnail with the EXIF rotation applied. Encoding drops all metadata. */
export async function processPhoto(file: Buffer): Promise<ProcessedPhoto> {
  // Checking the signature first keeps uploads away from sharp's other decoders.
  if (!file.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('INVALID_IMAGE', 'file is not a JPEG image', { field: 'file' });
  }
  // Some phone cameras write files that decode with a warning, which sharp refuses by default.
  const image = sharp(file, { autoOrient: true, failOn: 'error' });

  const { width, height } = (await image.metadata().catch(throwDecodingError)).autoOrient;
  const limit = LIMITS.MAX_PHOTO_SIDE_PIXELS;
  if (Math.max(width, height) > limit) {
    const message = `image size ${width}x${height} exceeds MAX_PHOTO_SIDE_PIXELS ${limit}`;
    throw new ApiError('LIMIT_EXCEEDED', message, { field: 'file', limit });
  }

  const [full, thumbnail] = await Promise.all([
    image.clone().jpeg({ quality: FULL_SIZE_QUALITY }).toBuffer(),
    image
      .clone()
      .resize(THUMBNAIL_SHORT_SIDE_PIXELS, THUMBNAIL_SHORT_SIDE_PIXELS, { fit: 'outside', withoutEnlargement: true })
      .jpeg()
      .toBuffer(),
  ]).catch(throwDecodingError);
  return { width, height, files: { full, thumbnail } };
}
