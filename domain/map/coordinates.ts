export interface Coordinates {
  lat: number;
  lng: number;
}

/** The location of a job or customer. Both values are null when it has none. */
export interface Pin {
  lat: number | null;
  lng: number | null;
}

export type DistanceUnit = 'mi' | 'km';

const EARTH_RADIUS_METERS = 6_371_000;
const METERS_PER_UNIT: Record<DistanceUnit, number> = { mi: 1609.344, km: 1000 };

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export function getCoordinates({ lat, lng }: Pin): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export const hasAddressOrPin = ({ address, lat }: Pin & { address: string }) => address !== '' || lat !== null;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns "0.8 mi" or "12 km". */
export function formatDistance(meters: number, unit: DistanceUnit): string {
  const value = meters / METERS_PER_UNIT[unit];
  return `${value.toLocaleString(undefined, { maximumFractionDigits: value < 10 ? 1 : 0 })} ${unit}`;
}
