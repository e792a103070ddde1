import { type Coordinates, toRadians } from './coordinates';

export interface Camera {
  center: Coordinates;
  /** Without it, the map keeps its zoom level. */
  zoom?: number;
}

/** `fit` zooms to show every location. `center` keeps the zoom level. */
export type MapFocus = { kind: 'fit'; locations: readonly Coordinates[] } | { kind: 'center'; location: Coordinates };

interface Size {
  width: number;
  height: number;
}

/** Web Mercator coordinates at zoom level 0. Each further level doubles them. */
export interface WorldPoint {
  x: number;
  y: number;
}

const WORLD_SIZE = 256;
export const STREET_ZOOM = 16;
export const WORLD_CAMERA = { center: { lat: 30, lng: 0 }, zoom: 1 };

export function projectCoordinates({ lat, lng }: Coordinates): WorldPoint {
  return {
    x: WORLD_SIZE * (0.5 + lng / 360),
    y: WORLD_SIZE * (0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI)),
  };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y / WORLD_SIZE) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x / WORLD_SIZE - 0.5) * 360,
  };
}

/** Returns the closest camera, up to STREET_ZOOM, that shows all `locations` in `viewport`. */
export function fitCamera(locations: readonly Coordinates[], viewport: Size): Required<Camera> {
  if (locations.length === 0) return WORLD_CAMERA;
  const points = locations.map(projectCoordinates);
  const left = Math.min(...points.map(({ x }) => x));
  const right = Math.max(...points.map(({ x }) => x));
  const top = Math.min(...points.map(({ y }) => y));
  const bottom = Math.max(...points.map(({ y }) => y));
  const scale = Math.min(Math.max(viewport.width, 1) / (right - left), Math.max(viewport.height, 1) / (bottom - top));
  return {
    center: unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }),
    zoom: Math.min(STREET_ZOOM, Math.log2(scale)),
  };
}
