import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform, View } from 'react-native';

import { GoogleMapView } from './GoogleMapView';
import { createMapService } from './map';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const MARKER = { key: 'job', coordinates: { lat: 1, lng: 2 }, label: 'Nora', content: <View />, zIndex: 1 };
const PALETTE = { land: '#111', water: '#222', park: '#333', road: '#444', label: '#555', path: '#666' };

const getNativeMap = () => screen.UNSAFE_getByType('MapView');

function renderMap() {
  const animateCamera = jest.fn();
  const props = {
    camera: { center: { lat: 1, lng: 2 }, zoom: 12 },
    padding: { top: 10, bottom: 20 },
    palette: PALETTE,
    markers: [MARKER],
    onPress: jest.fn(),
  };
  render(<GoogleMapView {...props} />, { createNodeMock: () => ({ animateCamera }) });
  return { props, animateCamera };
}

beforeEach(() => jest.useFakeTimers());

test("there is no map without this platform's key", () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: { ios: true, android: true, [Platform.OS]: false } };

  expect(createMapService().MapView).toBeNull();
});

test("this platform's key enables the map", () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: { ios: false, android: false, [Platform.OS]: true } };

  expect(createMapService().MapView).toBe(GoogleMapView);
});

test('Google draws the map in the colours of the palette', () => {
  renderMap();

  expect(getNativeMap().props).toMatchObject({
    provider: 'google',
    customMapStyle: expect.arrayContaining([
      { featureType: 'water', elementType: 'geometry', stylers: [{ color: PALETTE.water }] },
    ]),
  });
});

test('padding is withheld until the native map is ready', () => {
  renderMap();

  expect(getNativeMap().props.mapPadding).toBeUndefined();
});

test('a camera without a zoom level moves only the centre', () => {
  const { props, animateCamera } = renderMap();
  fireEvent(getNativeMap(), 'mapReady');

  screen.rerender(<GoogleMapView {...props} camera={{ center: { lat: 3, lng: 4 } }} />);

  expect(animateCamera.mock.lastCall[0]).toStrictEqual({ center: { latitude: 3, longitude: 4 } });
});

test('a marker tracks its view only until it has been drawn', () => {
  renderMap();
  fireEvent(getNativeMap(), 'mapReady');
  expect(screen.getByLabelText('Nora')).toHaveProp('tracksViewChanges', true);

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByLabelText('Nora')).toHaveProp('tracksViewChanges', false);
});

test('a marker is remounted when another is inserted before it', () => {
  const { props } = renderMap();
  fireEvent(getNativeMap(), 'mapReady');
  act(() => jest.runOnlyPendingTimers());

  screen.rerender(<GoogleMapView {...props} markers={[{ ...MARKER, key: 'other job', label: 'Mateo' }, MARKER]} />);

  expect(screen.getByLabelText('Nora')).toHaveProp('tracksViewChanges', true);
});

test('a press on the map reports its coordinates', () => {
  const { props } = renderMap();

  fireEvent.press(getNativeMap(), { nativeEvent: { coordinate: { latitude: 5, longitude: 6 } } });

  expect(props.onPress).toHaveBeenCalledWith({ lat: 5, lng: 6 });
});

test('a marker press that bubbles to the map is ignored', () => {
  const { props } = renderMap();

  fireEvent.press(getNativeMap(), {
    nativeEvent: { action: 'marker-press', coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(props.onPress).not.toHaveBeenCalled();
});
