import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';

import { systemClock } from '../systemClock';
import type { Services } from '../types';
import { appState } from './appState';
import { credentials } from './credentials';
import { DateTimePicker } from './DateTimePicker';
import { dialogs } from './dialogs';
import { documentCache } from './documentCache';
import { documents } from './documents';
import { imageProcessor } from './imageProcessor';
import { createLinkService } from './links';
import { location } from './location';
import { createMapService } from './map';
import { messaging } from './messaging';
import { createNetworkService } from './network';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { push } from './push';
import { sharing } from './sharing';
import { createSignInService } from './signIn';

/** The backend's AUTH_REDIRECT_URIS must list this URI. */
const SIGN_IN_REDIRECT_URI = 'spokeday://auth';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    // Expo's fetch rejects the `{ uri }` part of a photo upload.
    httpAdapter: 'xhr',
    appState,
    clock: systemClock,
    createId: randomUUID,
    credentials,
    DateTimePicker,
    dialogs,
    documentCache,
    documents,
    imageProcessor,
    links: createLinkService(openURL, openSettings),
    location,
    map: createMapService(),
    messaging,
    network: createNetworkService(apiUrl, appState),
    photoFiles,
    photoPicker,
    push,
    sharing,
    signIn: createSignInService(apiUrl, SIGN_IN_REDIRECT_URI),
    storage: AsyncStorage,
  };
}
