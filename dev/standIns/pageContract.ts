/** The names through which a browser test configures and observes the preview. */

/** A localStorage key. Metro caches inlined variables, so an exported preview reads its backend's URL at run time. */
export const API_URL_KEY = 'spokeday.apiUrl';

/** A localStorage key, whose value is `Credentials` as JSON. */
export const CREDENTIALS_KEY = 'spokeday.credentials';

/** A localStorage key. While it is set, the preview reports that it has no network. */
export const AIRPLANE_MODE_KEY = 'spokeday.airplaneMode';

/** With this `localStorage` key set at launch, the preview has no map, like an Android build without a map key. */
export const MAP_UNAVAILABLE_KEY = 'spokeday.mapUnavailable';

/** A cancelable event on `window`, whose `detail` is a URL that a phone would hand to another app. */
export const OPEN_URL_EVENT = 'spokeday:open-url';
