import { getErrorMessage } from '../../domain/errorMessages';
import { showToast } from '../ui/Toast';

export const showStorageError = () => showToast({ variant: 'error', message: getErrorMessage('STORAGE_FAILED') });
