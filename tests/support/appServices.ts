import type { AxiosAdapter } from 'axios';

import type { Services } from '../../services/types';
import { createCoreServices } from './coreServices';

/** Returns every service of the app, in memory or as a Jest mock. By default the user cancels each dialog. */
export function createAppServices(httpAdapter: AxiosAdapter) {
  return {
    ...createCoreServices({ httpAdapter }),
    DateTimePicker: jest.fn().mockReturnValue(null),
    dialogs: { showDialog: jest.fn().mockResolvedValue(null) },
    links: { openDialer: jest.fn().mockResolvedValue(true), openDirections: jest.fn().mockResolvedValue(true) },
    signIn: { requestAuthorization: jest.fn().mockResolvedValue({ code: 'code', codeVerifier: 'verifier' }) },
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createAppServices>;
