import type { Credentials, CredentialStorage } from '../../services/coreServices';
import { CREDENTIALS_KEY } from './pageContract';

export const credentials: CredentialStorage = {
  read: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null') as Credentials | null,
  write: async (value) => localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(value)),
  clear: async () => localStorage.removeItem(CREDENTIALS_KEY),
};
