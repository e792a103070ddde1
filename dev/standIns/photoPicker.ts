import { photoPicker as nativePhotoPicker } from '../../services/native/photoPicker';
import type { PhotoPicker } from '../../services/photos';

const isCameraDenied = async () => (await navigator.permissions.query({ name: 'camera' })).state === 'denied';

/** In a browser, expo-image-picker opens a file chooser and reports every permission as granted. */
export const photoPicker: PhotoPicker = {
  ...nativePhotoPicker,

  async pickPhotos(source, maxCount) {
    if (source === 'camera' && (await isCameraDenied())) return { status: 'denied' };
    return nativePhotoPicker.pickPhotos(source, maxCount);
  },
};
