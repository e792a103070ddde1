import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { getUploadDimensions } from '../../domain/photos';
import type { ImageProcessor } from '../photos';

const JPEG_QUALITY = 0.8;

export const imageProcessor: ImageProcessor = {
  async convertToJpeg(sourceUri) {
    const context = ImageManipulator.manipulate(sourceUri);
    let uprightImage: ImageRef | undefined;
    let resizedImage: ImageRef | undefined;
    try {
      // Decoding applies the EXIF rotation, which the dimensions that a picker reports can omit.
      uprightImage = await context.renderAsync();
      resizedImage = await context.resize(getUploadDimensions(uprightImage)).renderAsync();
      return await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      // The garbage collector frees native bitmaps too late for ten photos in a row.
      resizedImage?.release();
      uprightImage?.release();
      context.release();
    }
  },
};
