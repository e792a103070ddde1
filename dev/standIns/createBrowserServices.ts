import './page.css';
import './reactNativeShims';

import { randomUUID } from 'expo-crypto';

import { appState } from '../../services/native/appState';
import { imageProcessor } from '../../services/native/imageProcessor';
import { createLinkService } from '../../services/native/links';
import { createSignInService } from '../../services/native/signIn';
import { systemClock } from '../../services/systemClock';
import type { Services } from '../../services/types';
import { credentials } from './credentials';
import { DateTimePicker } from './DateTimePicker';
import { dialogs } from './dialogs';
import { documentCache, documents } from './documents';
import { browserLocation } from './location';
import { PreviewMapView } from './map/PreviewMapView';
import { messaging } from './messaging';
import { network } from './network';
import { openSettings } from './openSettings';
import { openUrl } from './openUrl';
import { MAP_UNAVAILABLE_KEY } from './pageContract';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { sharing } from './sharing';
import { storage } from './storage';

/** Keeps each native adapter that works in a browser: AppState follows page visibility, and sign-in opens a popup. */
export function createBrowserServices(apiUrl: string): Omit<Services, 'push'> {
  return {
    apiUrl,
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
    links: createLinkService(openUrl, openSettings),
    location: browserLocation,
    map: { MapView: localStorage.getItem(MAP_UNAVAILABLE_KEY) ? null : PreviewMapView },
    messaging,
    network,
    photoFiles,
    sharing,
    photoPicker,
    signIn: createSignInService(apiUrl, location.origin),
    storage,
  };
}
