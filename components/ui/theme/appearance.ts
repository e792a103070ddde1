import type { JobStatus } from '../../../domain/types';
import type { IconName } from '../Icon';
import type { ColorName } from './themes';

interface Appearance {
  icon: IconName;
  color: ColorName;
}

export const STATUS_APPEARANCE: Record<JobStatus, Appearance> = {
  booked: { icon: 'calendar', color: 'info' },
  collected: { icon: 'bicycle', color: 'accent' },
  in_progress: { icon: 'construct', color: 'primary' },
  awaiting_parts: { icon: 'cube', color: 'warning' },
  ready: { icon: 'checkmark-circle', color: 'success' },
  delivered: { icon: 'flag', color: 'neutral' },
  cancelled: { icon: 'close-circle', color: 'danger' },
};

export type MessageVariant = 'info' | 'success' | 'warning' | 'offline' | 'error';

export const MESSAGE_APPEARANCE: Record<MessageVariant, Appearance> = {
  info: { icon: 'information-circle', color: 'info' },
  success: { icon: 'checkmark-circle', color: 'success' },
  warning: { icon: 'warning', color: 'warning' },
  offline: { icon: 'cloud-offline', color: 'warning' },
  error: { icon: 'alert-circle', color: 'danger' },
};
