import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const imagePicker = jest.requireMock('expo-image-picker');

const buildResult = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });
const buildCodedError = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  jest.clearAllMocks();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  imagePicker.launchCameraAsync.mockResolvedValue(buildResult('a.jpg'));
  imagePicker.launchImageLibraryAsync.mockResolvedValue(buildResult('a.heic', 'b.png'));
});

test('the camera returns its photo', async () => {
  expect(await photoPicker.pickPhotos('camera', 10)).toEqual({ status: 'picked', uris: ['a.jpg'] });
});

test('a cancelled picker returns no photo', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos('camera', 10)).toEqual({ status: 'picked', uris: [] });
});

test('a denied camera is not launched', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhotos('camera', 10)).toEqual({ status: 'denied' });
  expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('the library works while the camera is denied', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhotos('library', 10)).toEqual({ status: 'picked', uris: ['a.heic', 'b.png'] });
});

test('the library limits the selection to maxCount images', async () => {
  await photoPicker.pickPhotos('library', 3);

  expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: 'images', allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

test.each(['ERR_MISSING_CAMERA_PERMISSION', 'ERR_USER_REJECTED_PERMISSIONS'])('%s is a denial', async (code) => {
  imagePicker.launchCameraAsync.mockRejectedValue(buildCodedError(code));

  expect(await photoPicker.pickPhotos('camera', 10)).toEqual({ status: 'denied' });
});

test('any other launch error rejects', async () => {
  imagePicker.launchImageLibraryAsync.mockRejectedValue(buildCodedError('ERR_FAILED_TO_READ_IMAGE'));

  await expect(photoPicker.pickPhotos('library', 10)).rejects.toThrow('ERR_FAILED_TO_READ_IMAGE');
});

test('a pending result returns its photos', async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue(buildResult('a.jpg'));

  expect(await photoPicker.getPendingUris()).toEqual(['a.jpg']);
});

test('there are no pending photos without a pending result', async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue(null);

  expect(await photoPicker.getPendingUris()).toEqual([]);
});

test('a failed pending result rejects', async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED_TO_READ_FILE', message: '' });

  await expect(photoPicker.getPendingUris()).rejects.toThrow('ERR_FAILED_TO_READ_FILE');
});
