import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from './imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const EXIF_ROTATE_90 = 6;

/** Like both native modules, applies the EXIF rotation on decoding. Returns the objects that are not released. */
function mockSourceImage({ width, height, orientation = 1, isDiskFull = false }) {
  const retainedObjects = new Set();
  function retainObject(object) {
    retainedObjects.add(object);
    return Object.assign(object, { release: () => retainedObjects.delete(object) });
  }
  function createImage(size) {
    async function saveAsync({ format }) {
      if (isDiskFull) throw new Error('ENOSPC');
      return { uri: `file:///cache/output.${format}`, ...size };
    }
    return retainObject({ ...size, saveAsync });
  }

  let currentSize = orientation === EXIF_ROTATE_90 ? { width: height, height: width } : { width, height };
  const context = retainObject({
    resize(size) {
      currentSize = size;
      return context;
    },
    renderAsync: async () => createImage(currentSize),
  });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return retainedObjects;
}

const convertPhoto = () => imageProcessor.convertToJpeg('file:///cache/photo.heic');

test('a large HEIC photo becomes a JPEG of 2,048 pixels', async () => {
  mockSourceImage({ width: 4032, height: 3024 });

  expect(await convertPhoto()).toEqual({ uri: 'file:///cache/output.jpeg', width: 2048, height: 1536 });
});

test('a portrait photo with EXIF rotation stays upright', async () => {
  mockSourceImage({ width: 4032, height: 3024, orientation: EXIF_ROTATE_90 });

  expect(await convertPhoto()).toMatchObject({ width: 1536, height: 2048 });
});

test('a small photo is not upscaled', async () => {
  mockSourceImage({ width: 640, height: 480 });

  expect(await convertPhoto()).toMatchObject({ width: 640, height: 480 });
});

test('every native object is released after a conversion', async () => {
  const retainedObjects = mockSourceImage({ width: 4032, height: 3024 });

  await convertPhoto();

  expect(retainedObjects.size).toBe(0);
});

test('every native object is released after a failed save', async () => {
  const retainedObjects = mockSourceImage({ width: 4032, height: 3024, isDiskFull: true });

  await expect(convertPhoto()).rejects.toThrow('ENOSPC');

  expect(retainedObjects.size).toBe(0);
});
