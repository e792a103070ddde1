import './map.css';

import { useState, type WheelEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type Camera,
  projectCoordinates,
  STREET_ZOOM,
  unprojectPoint,
  WORLD_CAMERA,
  type WorldPoint,
} from '../../../domain/map/camera';
import type { MapViewProps } from '../../../services/map';
import { Basemap } from './Basemap';
import { getEventPoint, usePointerGestures } from './usePointerGestures';

const MIN_ZOOM = 1;
const MAX_ZOOM = 19;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

/** Stands in for Google Maps. A drag pans, and a pinch or the wheel zooms. */
export function PreviewMapView({ camera, padding, palette, markers, path = [], onPress }: MapViewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [view, setView] = useState({ center: projectCoordinates(WORLD_CAMERA.center), zoom: STREET_ZOOM });
  const [appliedCamera, setAppliedCamera] = useState<Camera | null>(null);
  if (camera && camera !== appliedCamera) {
    setAppliedCamera(camera);
    setView({ center: projectCoordinates(camera.center), zoom: camera.zoom ?? view.zoom });
  }

  const screenCenter = { x: size.width / 2, y: (padding.top + size.height - padding.bottom) / 2 };

  const toScreenPoint = ({ x, y }: WorldPoint) => ({
    x: screenCenter.x + (x - view.center.x) * 2 ** view.zoom,
    y: screenCenter.y + (y - view.center.y) * 2 ** view.zoom,
  });

  const toWorldPoint = ({ x, y }: WorldPoint, { center, zoom }: typeof view) => ({
    x: center.x + (x - screenCenter.x) / 2 ** zoom,
    y: center.y + (y - screenCenter.y) / 2 ** zoom,
  });

  function transformView(from: WorldPoint, to: WorldPoint, scale: number) {
    setView(({ center, zoom: previousZoom }) => {
      const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, previousZoom + Math.log2(scale)));
      const source = toWorldPoint(from, { center, zoom: previousZoom });
      const target = toWorldPoint(to, { center, zoom });
      return { center: { x: center.x + source.x - target.x, y: center.y + source.y - target.y }, zoom };
    });
  }

  function handleWheel(event: WheelEvent) {
    const point = getEventPoint(event);
    transformView(point, point, 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL));
  }

  const pointerHandlers = usePointerGestures({
    onTap: (point) => onPress(unprojectPoint(toWorldPoint(point, view))),
    onTransform: transformView,
  });
  const pathPoints = path.map(projectCoordinates).map(toScreenPoint);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <div className="preview-map" hidden={size.width === 0} onWheel={handleWheel}>
        <svg role="img" aria-label="Street map" style={{ background: palette.land }} {...pointerHandlers}>
          <Basemap palette={palette} zoom={view.zoom} toScreenPoint={toScreenPoint} />
          <polyline
            points={pathPoints.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={palette.path}
            strokeWidth={3}
          />
        </svg>
        {markers.map(({ key, coordinates, label, content, zIndex, onPress: onMarkerPress }) => {
          const { x, y } = toScreenPoint(projectCoordinates(coordinates));
          const props = { className: 'preview-map-marker', 'aria-label': label, style: { left: x, top: y, zIndex } };
          return onMarkerPress ? (
            <button key={key} onClick={onMarkerPress} {...props}>
              {content}
            </button>
          ) : (
            <div key={key} role="img" {...props}>
              {content}
            </div>
          );
        })}
      </div>
    </View>
  );
}
