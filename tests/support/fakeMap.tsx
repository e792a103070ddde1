import { act, fireEvent, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '../../services/map';

export const USER_COORDINATES = { lat: 44.47, lng: -73.2 };

/** Lists the markers by label. The other props are on the view with the test id "map". */
export function FakeMapView({ markers, ...mapProps }: MapViewProps) {
  return (
    <View testID="map" {...mapProps}>
      {markers.map(({ key, label, onPress }) => (
        <Pressable key={key} role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress} />
      ))}
    </View>
  );
}

/** Jest computes no layout, and the map waits for its size. */
export async function layOutMap(): Promise<void> {
  const canvas = await screen.findByTestId('map-canvas');
  await act(async () => fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } }));
}
