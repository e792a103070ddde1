import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoPicker } from '../photos';

const PERMISSION_ERROR_CODES: unknown[] = ['ERR_MISSING_CAMERA_PERMISSION', 'ERR_USER_REJECTED_PERMISSIONS'];

const isPermissionError = (error: unknown) =>
  error instanceof Error && 'code' in error && PERMISSION_ERROR_CODES.includes(error.code);

const listUris = ({ assets }: ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    // The system's library picker runs outside the app, so it needs no permission request.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    try {
      const result = await (source === 'camera'
        ? launchCameraAsync({ mediaTypes: 'images' })
        : launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
            orderedSelection: true,
          }));
      return { status: 'picked', uris: listUris(result) };
    } catch (error) {
      if (isPermissionError(error)) return { status: 'denied' };
      throw error;
    }
  },

  async getPendingUris() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(`pending picker result failed with code ${result.code}`);
    return result ? listUris(result) : [];
  },
};
