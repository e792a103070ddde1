import { buildUploadEntry, getCaptureLimit, getUploadDimensions } from './photos';

const DRAFT = {
  orgId: 'org',
  jobId: 'job',
  subject: '#1 Nora Whitfield',
  mediaId: 'media',
  fileName: 'photo.jpg',
  width: 2048,
  height: 1536,
  caption: '',
  capturedAt: Date.parse('2027-01-12T09:30:00.000Z'),
};

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [2049, 2049, 2048, 2048],
  [640, 480, 640, 480],
  [20_000, 1, 2048, 1],
])('a photo of %i x %i uploads as %i x %i', (width, height, expectedWidth, expectedHeight) => {
  expect(getUploadDimensions({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});

test.each([
  [0, 10],
  [197, 3],
  [200, 0],
  [203, 0],
])('a job with %i photos accepts %i in one capture', (photoCount, expectedLimit) => {
  expect(getCaptureLimit(photoCount)).toBe(expectedLimit);
});

test('a blank caption uploads as null', () => {
  expect(buildUploadEntry({ ...DRAFT, caption: '  ' }).payload).toMatchObject({ caption: null });
});

test('a caption omits the characters that the server rejects', () => {
  expect(buildUploadEntry({ ...DRAFT, caption: 'Worn\0 chain \ud83d' }).payload).toMatchObject({
    caption: 'Worn chain',
  });
});

test('an upload is dated by its capture time', () => {
  expect(buildUploadEntry(DRAFT).createdAt).toBe('2027-01-12T09:30:00.000Z');
});
