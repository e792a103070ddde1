import { Platform } from 'react-native';

import type { Destination, LinkService } from '../types';

/** Matches the first number, so that the digits of an extension or of a second number are not appended to it. */
const PHONE_NUMBER_PATTERN = /\+?[\s(]*\d[^a-z,;#]*/i;

/** A slash after nine digits starts a second number. An earlier one follows an area code, as in "030/1234567". */
const FIRST_OF_TWO_NUMBERS_PATTERN = /^(?:\D*\d){9}[^/]*(?=\/)/;

/** Returns the digits of the first number in `phone`, with its plus sign, or null when there is none. */
export function getDialableNumber(phone: string): string | null {
  const text = PHONE_NUMBER_PATTERN.exec(phone)?.[0];
  if (!text) return null;
  const number = FIRST_OF_TWO_NUMBERS_PATTERN.exec(text)?.[0] ?? text;
  // In "+44 (0)20 7946 0958", the trunk prefix is not dialled.
  const dialledNumber = number.startsWith('+') ? number.replace('(0)', '') : number;
  return dialledNumber.replace(/[^\d+]/g, '');
}

/** Prefers the pin, which a manager may have placed because the address is ambiguous. */
function buildDirectionsUrl({ address, lat, lng }: Destination): string {
  const destination = encodeURIComponent(lat === null || lng === null ? address : `${lat},${lng}`);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

const isFulfilled = (promise: Promise<unknown>) =>
  promise.then(
    () => true,
    () => false,
  );

/** `openUrl` rejects when no app handles the URL, and on iOS when the user cancels the call prompt. */
export function createLinkService(
  openUrl: (url: string) => Promise<unknown>,
  openSettings: () => Promise<void>,
): LinkService {
  const tryOpenUrl = (url: string) => isFulfilled(openUrl(url));

  return {
    async openDialer(phone) {
      const number = getDialableNumber(phone);
      return number !== null && tryOpenUrl(`tel:${number}`);
    },
    openDirections: (destination) => tryOpenUrl(buildDirectionsUrl(destination)),
    openEmail: (recipient) => tryOpenUrl(`mailto:${recipient.split('@').map(encodeURIComponent).join('@')}`),
    openSettings: () => isFulfilled(openSettings()),
  };
}
