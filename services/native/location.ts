import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import type { LocationService, Position } from '../location';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 15_000;
const PRECISE_ACCURACY_METERS = 100;
const WATCH_INTERVAL_METERS = 25;

function toPosition({ coords }: LocationObject): Position {
  return {
    coordinates: { lat: coords.latitude, lng: coords.longitude },
    isApproximate: coords.accuracy === null || coords.accuracy > PRECISE_ACCURACY_METERS,
  };
}

async function readPosition(): Promise<Position> {
  const lastKnown = await getLastKnownPositionAsync({
    maxAge: MAX_POSITION_AGE_MS,
    requiredAccuracy: PRECISE_ACCURACY_METERS,
  });
  return toPosition(
    lastKnown ?? (await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false })),
  );
}

/** Android's settings dialog is off: closing it returns the app to the foreground, which would open it again. */
export const location: LocationService = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  hasPermission: async () => (await getForegroundPermissionsAsync()).granted,

  // `getCurrentPositionAsync` has no timeout, and may never settle indoors.
  getPosition: () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      readPosition()
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    }),

  watchPosition(listener) {
    // The watch fails while location is switched off, which `getPosition` reports.
    const subscription = watchPositionAsync(
      { accuracy: Accuracy.High, distanceInterval: WATCH_INTERVAL_METERS, mayShowUserSettingsDialog: false },
      (update) => listener(toPosition(update)),
    ).catch(() => null);
    return () => void subscription.then((started) => started?.remove());
  },
};
