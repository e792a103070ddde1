import sharp from 'sharp';
import { expect, test } from 'vitest';

import { processPhoto } from './photoProcessing.js';

const EXIF_ROTATE_90_CLOCKWISE = 6;

const createImage = (width, height, background = 'white') =>
  sharp({ create: { width, height, channels: 3, background } });

/** A camera held upright stores a landscape image whose left half is the top of the scene, here black. */
const createPortraitPhoto = () =>
  createImage(400, 600)
    .extend({ left: 400, background: 'black' })
    .withMetadata({ orientation: EXIF_ROTATE_90_CLOCKWISE })
    .jpeg()
    .toBuffer();

test.each(['full', 'thumbnail'])('the %s file of a portrait photo with EXIF rotation is upright', async (size) => {
  const { files } = await processPhoto(await createPortraitPhoto());

  const { data: pixels, info } = await sharp(files[size])
    .threshold()
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const corners = { topLeft: pixels[0], topRight: pixels[info.width - 1], bottomRight: pixels.at(-1) };
  expect(corners).toEqual({ topLeft: 0, topRight: 0, bottomRight: 255 });
});

test('the dimensions are those after EXIF rotation', async () => {
  const photo = await processPhoto(await createPortraitPhoto());

  expect(photo).toMatchObject({ width: 600, height: 800 });
});

test.each(['full', 'thumbnail'])('the %s file has no location or other metadata', async (size) => {
  const file = await createImage(800, 600)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '44/1 28/1 33/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">44.4759</x:xmpmeta>')
    .jpeg()
    .toBuffer();

  const { files } = await processPhoto(file);

  const { exif, xmp } = await sharp(files[size]).metadata();
  expect([exif, xmp]).toEqual([undefined, undefined]);
});

test('the thumbnail of the largest allowed photo keeps its aspect ratio', async () => {
  const { files } = await processPhoto(await createImage(2048, 1536).jpeg().toBuffer());

  expect(await sharp(files.thumbnail).metadata()).toMatchObject({ width: 480, height: 360 });
});

test.each([
  [2049, 10],
  [10, 2049],
])('a photo of %i x %i pixels is refused with the limit', async (width, height) => {
  const file = await createImage(width, height).jpeg().toBuffer();

  await expect(processPhoto(file)).rejects.toMatchObject({ code: 'LIMIT_EXCEEDED', details: { limit: 2048 } });
});

const jpeg = await createImage(800, 600).jpeg().toBuffer();

test.each([
  ['a PNG image', await createImage(10, 10).png().toBuffer()],
  ['an empty file', Buffer.alloc(0)],
  ['a JPEG truncated in its header', jpeg.subarray(0, 20)],
  ['a JPEG truncated in its pixel data', jpeg.subarray(0, jpeg.length / 2)],
])('%s is refused', async (_description, file) => {
  await expect(processPhoto(file)).rejects.toMatchObject({ code: 'INVALID_IMAGE' });
});
