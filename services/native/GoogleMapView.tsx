import { Fragment, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng, type MapPressEvent, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { STREET_ZOOM, WORLD_CAMERA } from '../../domain/map/camera';
import type { Coordinates } from '../../domain/map/coordinates';
import type { MapMarker, MapPalette, MapViewProps } from '../map';

const CAMERA_ANIMATION_MS = 300;
const MARKER_TRACKING_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });

function buildMapStyle({ land, water, park, road, label }: MapPalette) {
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    // These labels look like markers, and take the tap that places a pin.
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  ];
}

/** A tracked marker is redrawn on every frame, so tracking stops once its content is laid out and drawn to an image. */
function StaticMarker({ marker }: { marker: MapMarker }) {
  const [tracksViewChanges, setTracksViewChanges] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(marker.coordinates)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={tracksViewChanges}
      accessibilityLabel={marker.label}
      onPress={marker.onPress}
    >
      {marker.content}
    </Marker>
  );
}

export function GoogleMapView({ camera, padding, palette, markers, path, onPress }: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  // Padding, camera moves and marker images all need the native map, which loads asynchronously.
  const [isReady, setIsReady] = useState(false);
  const [{ center: initialCenter, zoom: initialZoom = STREET_ZOOM }] = useState(camera ?? WORLD_CAMERA);
  const isMotionReduced = useReducedMotion();
  const mapStyle = useMemo(() => buildMapStyle(palette), [palette]);

  useEffect(() => {
    if (!isReady || !camera) return;
    const target = { ...camera, center: toLatLng(camera.center) };
    if (isMotionReduced) mapRef.current?.setCamera(target);
    else mapRef.current?.animateCamera(target, { duration: CAMERA_ANIMATION_MS });
  }, [camera, isReady, isMotionReduced]);

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    if (action !== 'marker-press') onPress({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  // On Android, react-native-maps 1.27 overwrites the child at the index of an inserted one, which then cannot be
  // removed. Remounting all children together makes every insertion an append.
  const childrenKey = [Boolean(path), ...markers.map(({ key }) => key)].join();

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      initialCamera={{ center: toLatLng(initialCenter), zoom: initialZoom, heading: 0, pitch: 0 }}
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
    >
      {isReady && (
        <Fragment key={childrenKey}>
          {path && <Polyline coordinates={path.map(toLatLng)} strokeColor={palette.path} strokeWidth={3} />}
          {markers.map((marker) => (
            <StaticMarker key={marker.key} marker={marker} />
          ))}
        </Fragment>
      )}
    </MapView>
  );
}
