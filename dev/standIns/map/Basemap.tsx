import { useId } from 'react';

import { projectCoordinates, type WorldPoint } from '../../../domain/map/camera';
import type { MapPalette } from '../../../services/map';

/** The drawing's unit is one pixel at this zoom level. Its origin is on the shore of the seed data's town. */
const DRAWING_ZOOM = 13;
const DRAWING_ORIGIN = projectCoordinates({ lat: 44.478, lng: -73.2175 });
const TILE_SIZE = 480;
const BLOCK_SIZE = 24;
const MIN_BUILDING_ZOOM = 14.5;
const MIN_MINOR_STREET_ZOOM = 11;
const MIN_MAJOR_STREET_ZOOM = 8;

const LAKE_PATH = 'M-40-700C30-520-30-380-8-240S-12-90-4 0 46 130 30 260 70 520-20 760-620 820-640 40-260-900-40-700Z';
const MAJOR_STREETS_PATH = 'M0 100H480M0 340H480M120 0V480M360 0C360 120 330 160 330 240S360 380 360 480';
const MINOR_STREETS_PATH =
  'M0 20H480M120 60H360M0 148H480M0 196H332M0 244H480M120 292H480M0 388H480M0 436H120M264 436H480' +
  'M24 0V480M72 100V436M168 0V480M216 0V148M216 244V480M264 0V480M312 0V100M408 0V480M456 100V340';
const LANES_PATH = 'M0 4H24M0 16H24M0 0V24M24 0V24';
const BUILDINGS_PATH =
  'M2 6h4v3H2zM7 6h3v4H7zM11 6h6v3h-6zM18 6h4v8h-4zM2 11h5v3H2zM9 11.5h3v2.5H9zM13 11h4v3h-4z' +
  'M2 18h3v5H2zM6 18h6v3H6zM14 18h3v3h-3zM18 18h4v4h-4zM3 0h5v2H3zM10 0h3v2h-3zM15 0h6v2h-6z';
const PARKS_PATH = 'M173 153h86v38h-86zM29 393h38v38h-38zM413 249h38v38h-38z';

interface BasemapProps {
  palette: MapPalette;
  zoom: number;
  toScreenPoint: (point: WorldPoint) => WorldPoint;
}

/** An invented street grid that moves and scales with the camera. It needs no tiles, and depicts no real place. */
export function Basemap({ palette, zoom, toScreenPoint }: BasemapProps) {
  const patternId = useId();
  const blockPatternId = useId();
  const scale = 2 ** (zoom - DRAWING_ZOOM);
  const origin = toScreenPoint(DRAWING_ORIGIN);
  const transform = `translate(${origin.x} ${origin.y}) scale(${scale})`;
  const patternProps = { patternUnits: 'userSpaceOnUse', patternTransform: `${transform} rotate(5)` };
  // Streets widen more slowly than the blocks between them.
  const streetWidth = 2 / Math.sqrt(scale);

  return (
    <>
      <pattern id={blockPatternId} width={BLOCK_SIZE} height={BLOCK_SIZE} {...patternProps}>
        <path d={BUILDINGS_PATH} fill={palette.label} opacity={0.1} />
        <path d={LANES_PATH} fill="none" stroke={palette.road} strokeWidth={streetWidth} />
      </pattern>
      <pattern id={patternId} width={TILE_SIZE} height={TILE_SIZE} {...patternProps}>
        <path d={PARKS_PATH} fill={palette.park} />
        {zoom >= MIN_MINOR_STREET_ZOOM && (
          <path d={MINOR_STREETS_PATH} fill="none" stroke={palette.road} strokeWidth={streetWidth} />
        )}
        <path d={MAJOR_STREETS_PATH} fill="none" stroke={palette.road} strokeWidth={streetWidth * 3} />
      </pattern>
      {zoom >= MIN_BUILDING_ZOOM && <rect width="100%" height="100%" fill={`url(#${blockPatternId})`} />}
      {zoom >= MIN_MAJOR_STREET_ZOOM && <rect width="100%" height="100%" fill={`url(#${patternId})`} />}
      <path d={LAKE_PATH} transform={transform} fill={palette.water} />
    </>
  );
}
