import type { ComponentType, ReactElement } from 'react';

import type { Camera } from '../domain/map/camera';
import type { Coordinates } from '../domain/map/coordinates';

export interface MapMarker {
  /** Must change whenever the look of `content` does, since a phone draws each marker to an image once. */
  key: string;
  coordinates: Coordinates;
  /** Read by screen readers. */
  label: string;
  /** Centred on `coordinates`. */
  content: ReactElement;
  zIndex: number;
  onPress?: () => void;
}

export type MapPalette = Record<'land' | 'water' | 'park' | 'road' | 'label' | 'path', string>;

export interface MapViewProps {
  /** The map moves each time that it receives a new object. Null leaves it where it is. */
  camera: Camera | null;
  /** The edges that other views cover. The camera centres on the remaining area. */
  padding: { top: number; bottom: number };
  palette: MapPalette;
  markers: readonly MapMarker[];
  /** Joined by straight lines. */
  path?: readonly Coordinates[];
  /** Not called for a press on a marker. */
  onPress: (coordinates: Coordinates) => void;
}

export interface MapService {
  /** Fills its parent. Null when the app was built without a map key. */
  MapView: ComponentType<MapViewProps> | null;
}
