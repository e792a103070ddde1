import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { MapService } from '../map';
import { GoogleMapView } from './GoogleMapView';

/** The Google Maps SDK crashes the app when a map mounts without a key. */
export function createMapService(): MapService {
  const hasKey = Constants.expoConfig?.extra?.hasGoogleMapsKey[Platform.OS];
  return { MapView: hasKey ? GoogleMapView : null };
}
