import type { LocationService, Position } from '../../services/location';

/** A street in the town of the seed data. */
const SEED_POSITION: Position = { coordinates: { lat: 44.4762, lng: -73.2005 }, isApproximate: false };

const getPermissionState = async () => (await navigator.permissions.query({ name: 'geolocation' })).state;
const hasPermission = async () => (await getPermissionState()) !== 'denied';

const toPosition = ({ coords }: GeolocationPosition): Position => ({
  coordinates: { lat: coords.latitude, lng: coords.longitude },
  isApproximate: false,
});

/**
 * Follows the site's Location setting in the browser. Block denies the permission, Allow reports the browser's position,
 * and the default reports SEED_POSITION.
 */
export const browserLocation: LocationService = {
  requestPermission: hasPermission,
  hasPermission,

  async getPosition() {
    if ((await getPermissionState()) === 'prompt') return SEED_POSITION;
    return new Promise<GeolocationPosition>((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, { timeout: 10_000, maximumAge: 15_000 }),
    ).then(toPosition, () => null);
  },

  watchPosition(listener) {
    const watchId = getPermissionState().then((state) =>
      state === 'granted' ? navigator.geolocation.watchPosition((update) => listener(toPosition(update))) : null,
    );
    return () => void watchId.then((id) => id !== null && navigator.geolocation.clearWatch(id));
  },
};
