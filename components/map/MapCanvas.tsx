import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, type StyleProp, View, type ViewStyle } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { fitCamera, type MapFocus } from '../../domain/map/camera';
import type { MapViewProps } from '../../services/map';
import { useTheme } from '../ui/theme';

/** Keeps the outermost markers whole. */
const FIT_MARGIN = { horizontal: 56, vertical: 32 };
const NO_PADDING = { top: 0, bottom: 0 };

interface MapCanvasProps extends Pick<MapViewProps, 'markers' | 'path' | 'onPress'> {
  /** The map moves each time that it receives a new object. Null leaves it where it is. */
  focus: MapFocus | null;
  padding?: MapViewProps['padding'];
  style: StyleProp<ViewStyle>;
}

/** The map in the current theme. It renders nothing when the app has no map key. */
export function MapCanvas({ focus, padding = NO_PADDING, markers, style, ...mapProps }: MapCanvasProps) {
  const { MapView } = useServices().map;
  const { colors, scheme } = useTheme();
  const [size, setSize] = useState({ width: 0, height: 0 });

  const width = size.width - 2 * FIT_MARGIN.horizontal;
  const height = size.height - 2 * FIT_MARGIN.vertical - padding.top - padding.bottom;
  const camera = useMemo(() => {
    if (!focus) return null;
    return focus.kind === 'fit' ? fitCamera(focus.locations, { width, height }) : { center: focus.location };
  }, [focus, width, height]);

  const palette = useMemo(
    () => ({
      land: colors.mapLand,
      water: colors.mapWater,
      park: colors.mapPark,
      road: colors.mapRoad,
      label: colors.textSecondary,
      path: colors.primary,
    }),
    [colors],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen has no size, which must not reset the map.
    if (layout.width > 0) setSize(layout);
  }

  if (!MapView) return null;
  const themedMarkers = markers.map((marker) => ({ ...marker, key: `${scheme} ${marker.key}` }));
  return (
    <View testID="map-canvas" style={[{ backgroundColor: colors.mapLand }, style]} onLayout={handleLayout}>
      {size.width > 0 && (
        <MapView camera={camera} padding={padding} palette={palette} markers={themedMarkers} {...mapProps} />
      )}
    </View>
  );
}
