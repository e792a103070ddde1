import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { App } from '../app/App';
import type { Services } from '../services/types';
import { getApiUrl } from './apiUrl';
import { fakePush } from './fakePush';

/* eslint-disable @typescript-eslint/no-require-imports -- Each module throws when it is loaded on the other platform. */
const createServices: (apiUrl: string) => Omit<Services, 'push'> =
  Platform.OS === 'web'
    ? require('./standIns/createBrowserServices').createBrowserServices
    : require('../services/native/createNativeServices').createNativeServices;
/* eslint-enable @typescript-eslint/no-require-imports */

// The browser's sign-in popup is redirected to this page, only to pass the code to its opener.
const isSignInPopup = maybeCompleteAuthSession().type === 'success';

if (!isSignInPopup) {
  const services = { ...createServices(getApiUrl()), push: fakePush };
  registerRootComponent(() => <App services={services} />);
}
