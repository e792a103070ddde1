import type { Coordinates } from '../domain/map/coordinates';
import type { Unsubscribe } from './coreServices';

export interface Position {
  coordinates: Coordinates;
  /** True when the position is too coarse to identify a building. */
  isApproximate: boolean;
}

export interface LocationService {
  /** Shows the system prompt, unless the user has already decided. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Resolves to null when location is switched off or no position arrives in time. */
  getPosition(): Promise<Position | null>;
  watchPosition(listener: (position: Position) => void): Unsubscribe;
}
