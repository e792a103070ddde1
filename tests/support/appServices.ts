import type { AxiosAdapter } from 'axios';

import type { Services } from '../../services/types';
import { createCoreServices } from './coreServices';
import { FakeMapView, USER_COORDINATES } from './fakeMap';
import { createPhotoServices } from './photoServices';

/** Returns every service of the app, in memory or as a Jest mock. By default the user cancels each dialog. */
export function createAppServices(httpAdapter: AxiosAdapter) {
  return {
    ...createCoreServices({ httpAdapter }),
    ...createPhotoServices(),
    DateTimePicker: jest.fn().mockReturnValue(null),
    dialogs: { showDialog: jest.fn().mockResolvedValue(null) },
    documents: { pickCsvFile: jest.fn().mockResolvedValue(null) },
    links: {
      openDialer: jest.fn().mockResolvedValue(true),
      openDirections: jest.fn().mockResolvedValue(true),
      openEmail: jest.fn().mockResolvedValue(true),
      openSettings: jest.fn().mockResolvedValue(true),
    },
    location: {
      requestPermission: jest.fn().mockResolvedValue(true),
      hasPermission: jest.fn().mockResolvedValue(true),
      getPosition: jest.fn().mockResolvedValue({ coordinates: USER_COORDINATES, isApproximate: false }),
      watchPosition: jest.fn().mockReturnValue(() => {}),
    },
    map: { MapView: FakeMapView } as Services['map'],
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareCsvDownload: jest.fn().mockResolvedValue(undefined),
    },
    messaging: { canSendTexts: jest.fn().mockResolvedValue(true), composeText: jest.fn().mockResolvedValue('sent') },
    signIn: { requestAuthorization: jest.fn().mockResolvedValue({ code: 'code', codeVerifier: 'verifier' }) },
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createAppServices>;
