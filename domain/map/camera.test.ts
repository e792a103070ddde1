import { fitCamera, projectCoordinates, STREET_ZOOM, unprojectPoint, WORLD_CAMERA } from './camera';

const CHICAGO = { lat: 41.85, lng: -87.65 };
const VIEWPORT = { width: 256, height: 512 };

test('coordinates project to Web Mercator', () => {
  expect(projectCoordinates(CHICAGO)).toEqual({ x: expect.closeTo(65.6711, 3), y: expect.closeTo(95.1749, 3) });
});

test('unprojectPoint reverses the projection', () => {
  const coordinates = unprojectPoint(projectCoordinates(CHICAGO));

  expect(coordinates).toEqual({ lat: expect.closeTo(41.85, 9), lng: expect.closeTo(-87.65, 9) });
});

test('a fitted camera puts the outermost locations on the edges of the viewport', () => {
  const locations = [0, 10, 45].map((lng) => ({ lat: 0, lng }));

  expect(fitCamera(locations, VIEWPORT)).toEqual({ center: { lat: 0, lng: 22.5 }, zoom: 3 });
});

test('a single location is shown at street level', () => {
  expect(fitCamera([CHICAGO], VIEWPORT).zoom).toBe(STREET_ZOOM);
});

test('a viewport without area still gives a finite zoom', () => {
  const { zoom } = fitCamera([CHICAGO, { lat: 42, lng: -87 }], { width: 200, height: -20 });

  expect(Number.isFinite(zoom)).toBe(true);
});

test('without locations the camera shows the world', () => {
  expect(fitCamera([], VIEWPORT)).toBe(WORLD_CAMERA);
});
