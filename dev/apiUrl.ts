import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { API_URL_KEY } from './standIns/pageContract';

/** The backend runs on the host that serves the bundle. `npm run dev` sets EXPO_PUBLIC_API_PORT. */
const buildDevApiUrl = (hostname: string) => `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

export function getApiUrl(): string {
  if (Platform.OS === 'web') return localStorage.getItem(API_URL_KEY) ?? buildDevApiUrl(location.hostname);
  return buildDevApiUrl(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname);
}
