import { formatDistance, getCoordinates, getDistanceMeters } from './coordinates';

test('London is 344 km from Paris', () => {
  const meters = getDistanceMeters({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 });

  expect(Math.round(meters / 1000)).toBe(344);
});

test('a longitude of 0 is a location', () => {
  expect(getCoordinates({ lat: 51.4779, lng: 0 })).toEqual({ lat: 51.4779, lng: 0 });
});

test.each([
  [1287, 'mi', '0.8 mi'],
  [1287, 'km', '1.3 km'],
  [12_400, 'km', '12 km'],
])('%i meters in %s reads "%s"', (meters, unit, expectedText) => {
  expect(formatDistance(meters, unit)).toBe(expectedText);
});
