import type { Media } from '../../domain/types';
import type { IconName } from '../ui/Icon';
import type { ColorName } from '../ui/theme';

export const UPLOAD_APPEARANCE: Record<Media['uploadState'], { label: string; icon: IconName; color: ColorName }> = {
  queued: { label: 'Queued', icon: 'time', color: 'warning' },
  uploading: { label: 'Uploading', icon: 'cloud-upload', color: 'primary' },
  done: { label: 'Uploaded', icon: 'cloud-done', color: 'success' },
  failed: { label: 'Failed', icon: 'alert-circle', color: 'danger' },
};
