import type { SyncStatus } from '../../domain/syncState';
import type { IconName } from '../ui/Icon';
import type { ColorName } from '../ui/theme';

interface SyncStatusDetails {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
}

export const SYNC_STATUS_DETAILS: Record<SyncStatus, SyncStatusDetails> = {
  synced: {
    icon: 'cloud-done',
    color: 'success',
    title: 'All work sent',
    message: 'Your team can see everything you saved.',
  },
  syncing: {
    icon: 'sync',
    color: 'primary',
    title: 'Sending your work',
    message: 'You can keep working in the meantime.',
  },
  offline: {
    icon: 'cloud-offline',
    color: 'warning',
    title: 'You are offline',
    message: 'Your work is safe on this phone, and is sent when the signal returns.',
  },
  unreachable: {
    icon: 'cloud-offline',
    color: 'warning',
    title: 'The server is not answering',
    message: 'Your work is safe on this phone. Spokeday keeps trying.',
  },
  storageFailed: {
    icon: 'warning',
    color: 'danger',
    title: 'This phone cannot save',
    message: 'Free up some space, then sync again.',
  },
  needsAttention: {
    icon: 'alert-circle',
    color: 'warning',
    title: 'Needs your attention',
    message: 'Some changes did not go through. They stay here until you decide.',
  },
};
