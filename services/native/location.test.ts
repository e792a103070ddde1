import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const nativeLocation = jest.mocked(Location);
const buildLocationObject = (accuracy = 10) => ({ coords: { latitude: 44.5, longitude: -73.2, accuracy } });
const POSITION = { coordinates: { lat: 44.5, lng: -73.2 }, isApproximate: false };

beforeEach(() => {
  jest.useFakeTimers();
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  nativeLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
});

test('a refused prompt resolves to false', async () => {
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

  expect(await location.requestPermission()).toBe(false);
});

test('a recent known position is returned without waiting for a new one', async () => {
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(buildLocationObject());

  expect(await location.getPosition()).toEqual(POSITION);
});

test('a position request that never settles resolves to null after 10 s', async () => {
  const position = location.getPosition();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await position).toBeNull();
});

test('disabled location services resolve to null', async () => {
  nativeLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getPosition()).toBeNull();
});

test('a position with an accuracy of 2 km is approximate', async () => {
  nativeLocation.getCurrentPositionAsync.mockResolvedValue(buildLocationObject(2000));

  expect(await location.getPosition()).toMatchObject({ isApproximate: true });
});

test('a watch reports each update', () => {
  const listener = jest.fn();
  nativeLocation.watchPositionAsync.mockImplementation(async (_options, callback) => callback(buildLocationObject()));

  location.watchPosition(listener);

  expect(listener).toHaveBeenCalledWith(POSITION);
});

test('a watch that is stopped before it has started is removed', async () => {
  const subscription = { remove: jest.fn() };
  nativeLocation.watchPositionAsync.mockResolvedValue(subscription);
  const stopWatching = location.watchPosition(() => {});

  stopWatching();
  await jest.runAllTimersAsync();

  expect(subscription.remove).toHaveBeenCalled();
});
