import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { Coordinates } from '../domain/map/coordinates';
import type { Unsubscribe } from '../services/coreServices';

export type UserLocation =
  | { status: 'located'; coordinates: Coordinates }
  | { status: 'locating' | 'denied' | 'unavailable'; coordinates?: undefined };

/** Follows the user's position while the screen is focused and the app is in the foreground. */
export function useUserLocation(): UserLocation {
  const { location, appState } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(appState.onChange, appState.isForeground);
  const [userLocation, setUserLocation] = useState<UserLocation>({ status: 'locating' });
  const permissionRequestRef = useRef<Promise<boolean>>(null);

  useEffect(() => {
    if (!isFocused || !isForeground) return;
    let isActive = true;
    let hasWatchPosition = false;
    let stopWatching: Unsubscribe | undefined;

    async function startWatching() {
      // Android's prompt sends the app to the background, so asking on every run would repeat the prompt.
      permissionRequestRef.current ??= location.requestPermission();
      await permissionRequestRef.current;
      const isGranted = await location.hasPermission();
      if (!isActive) return;
      if (!isGranted) return setUserLocation({ status: 'denied' });

      stopWatching = location.watchPosition(({ coordinates }) => {
        hasWatchPosition = true;
        setUserLocation({ status: 'located', coordinates });
      });
      const position = await location.getPosition();
      if (!isActive || hasWatchPosition) return;
      setUserLocation(position ? { status: 'located', coordinates: position.coordinates } : { status: 'unavailable' });
    }

    void startWatching();
    return () => {
      isActive = false;
      stopWatching?.();
    };
  }, [location, isFocused, isForeground]);

  return userLocation;
}
