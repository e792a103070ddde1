import { orderStops } from './routeOrder';

const ORIGIN = { lat: 0, lng: 0 };

/** `east` and `north` are in units of about 1.1 km from ORIGIN. */
const buildStop = (timeSlot: number, east: number, north = 0) => ({
  timeSlot,
  coordinates: { lat: north / 100, lng: east / 100 },
});

test('an empty list of stops gives an empty route', () => {
  expect(orderStops(ORIGIN, [])).toEqual([]);
});

test('an earlier time slot comes first, even when a later stop is nearer', () => {
  const [far, near] = [buildStop(9, 8), buildStop(10, 1)];

  expect(orderStops(ORIGIN, [near, far])).toEqual([far, near]);
});

test('stops in one time slot take the shortest route, which need not start at the nearest', () => {
  const [west, nearest, east] = [buildStop(9, -2), buildStop(9, 1), buildStop(9, 8)];

  expect(orderStops(ORIGIN, [nearest, east, west])).toEqual([west, nearest, east]);
});

test('a time slot ends on the side of the next one', () => {
  const [west, east, later] = [buildStop(9, -2), buildStop(9, 1), buildStop(10, 9)];

  expect(orderStops(ORIGIN, [east, west, later])).toEqual([west, east, later]);
});

test('a time slot beyond the exact search also ends on the side of the next one', () => {
  const eastStops = Array.from({ length: 11 }, (_, index) => buildStop(9, index + 1));
  const [west, later] = [buildStop(9, -2), buildStop(10, 20)];

  expect(orderStops(ORIGIN, [...eastStops, west, later])).toEqual([west, ...eastStops, later]);
});

describe('with 200 stops, some at the same location', () => {
  const stops = Array.from({ length: 200 }, (_, index) => buildStop(index % 3, (index * 7) % 11, (index * 3) % 5));

  test('each stop is visited once', () => {
    const indexes = orderStops(ORIGIN, stops).map((stop) => stops.indexOf(stop));

    expect(indexes.toSorted((first, second) => first - second)).toEqual([...stops.keys()]);
  });

  test('time slots stay in order', () => {
    const timeSlots = orderStops(ORIGIN, stops).map(({ timeSlot }) => timeSlot);

    expect(timeSlots).toEqual(timeSlots.toSorted());
  });
});
