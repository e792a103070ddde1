import { type PointerEvent, useRef } from 'react';

import type { WorldPoint } from '../../../domain/map/camera';

const MAX_TAP_MOVEMENT = 6;

interface GestureListeners {
  onTap: (point: WorldPoint) => void;
  /** The content under `from` moves to `to`, and grows by `scale`. */
  onTransform: (from: WorldPoint, to: WorldPoint, scale: number) => void;
}

const getDistance = (first: WorldPoint, second: WorldPoint) => Math.hypot(first.x - second.x, first.y - second.y);

export function getEventPoint(event: { clientX: number; clientY: number; currentTarget: Element }): WorldPoint {
  const bounds = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - bounds.left, y: event.clientY - bounds.top };
}

/** Returns DOM handlers that recognize a tap, a drag and a pinch. */
export function usePointerGestures({ onTap, onTransform }: GestureListeners) {
  const pointersRef = useRef(new Map<number, WorldPoint>());
  const movementRef = useRef(0);

  return {
    onPointerDown(event: PointerEvent) {
      event.currentTarget.setPointerCapture(event.pointerId);
      movementRef.current = pointersRef.current.size === 0 ? 0 : Infinity;
      pointersRef.current.set(event.pointerId, getEventPoint(event));
    },

    onPointerMove(event: PointerEvent) {
      const from = pointersRef.current.get(event.pointerId);
      if (!from) return;
      const to = getEventPoint(event);
      pointersRef.current.set(event.pointerId, to);
      movementRef.current += getDistance(from, to);
      const pivot = Array.from(pointersRef.current.values()).find((point) => point !== to);
      if (pivot) onTransform(pivot, pivot, getDistance(pivot, to) / getDistance(pivot, from));
      else onTransform(from, to, 1);
    },

    onPointerUp(event: PointerEvent) {
      const wasDown = pointersRef.current.delete(event.pointerId);
      if (wasDown && movementRef.current <= MAX_TAP_MOVEMENT) onTap(getEventPoint(event));
    },

    onPointerCancel: (event: PointerEvent) => void pointersRef.current.delete(event.pointerId),
  };
}
