import { projectCoordinates, type WorldPoint } from './camera';
import type { Coordinates } from './coordinates';

/** The exact search visits 2^n subsets of a time slot's n stops. */
const MAX_EXACT_STOP_COUNT = 9;
/** Keeps rounding errors from repeating a reversal forever. About 0.1 mm. */
const MIN_IMPROVEMENT = 1e-9;

export interface TimedStop {
  coordinates: Coordinates;
  /** Lower slots come first. Stops that share a slot can be visited in any order. */
  timeSlot: number;
}

/** The scale of Web Mercator is nearly constant across one day's route, so distances compare in the plane. */
interface Waypoint<Stop> extends WorldPoint {
  stop: Stop;
}

/** A linked list that leads back to the origin. */
interface PartialRoute<Stop> {
  length: number;
  end: WorldPoint;
  lastLeg?: { from: PartialRoute<Stop>; to: Waypoint<Stop> };
}

const getDistance = (from: WorldPoint, to: WorldPoint) => Math.sqrt((from.x - to.x) ** 2 + (from.y - to.y) ** 2);

/** `items` must not be empty. */
function findMinimum<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  return items.reduce((minimum, item) => (getValue(item) < getValue(minimum) ? item : minimum));
}

/** Returns the shortest way to continue one of `routes` to `waypoint`. */
function appendWaypoint<Stop>(routes: PartialRoute<Stop>[], waypoint: Waypoint<Stop>): PartialRoute<Stop> {
  const getLength = (route: PartialRoute<Stop>) => route.length + getDistance(route.end, waypoint);
  const from = findMinimum(routes, getLength);
  return { length: getLength(from), end: waypoint, lastLeg: { from, to: waypoint } };
}

/** Held-Karp. Returns the shortest route that ends at each waypoint, so that later slots decide where this one ends. */
function extendExactly<Stop>(routes: PartialRoute<Stop>[], waypoints: Waypoint<Stop>[]): PartialRoute<Stop>[] {
  // The index is a bit mask of the visited waypoints.
  const routesBySubset = [routes];
  for (let subset = 1; subset < 2 ** waypoints.length; subset++) {
    const subsetRoutes: PartialRoute<Stop>[] = [];
    waypoints.forEach((waypoint, index) => {
      const bit = 1 << index;
      if (subset & bit) subsetRoutes.push(appendWaypoint(routesBySubset[subset - bit]!, waypoint));
    });
    routesBySubset.push(subsetRoutes);
  }
  return routesBySubset.at(-1)!;
}

function extendByNearestNeighbor<Stop>(routes: PartialRoute<Stop>[], waypoints: Waypoint<Stop>[]) {
  let route = findMinimum(routes, ({ length }) => length);
  let unvisited = waypoints;
  while (unvisited.length > 0) {
    const nearest = findMinimum(unvisited, (waypoint) => getDistance(route.end, waypoint));
    route = appendWaypoint([route], nearest);
    unvisited = unvisited.filter((waypoint) => waypoint !== nearest);
  }
  return [route];
}

function listWaypoints<Stop>(route: PartialRoute<Stop>): Waypoint<Stop>[] {
  const waypoints = [];
  for (let leg = route.lastLeg; leg; leg = leg.from.lastLeg) waypoints.push(leg.to);
  return waypoints.reverse();
}

/** One 2-opt pass: reverses, in place, each run within a time slot that makes the route shorter. */
function improveRoute(origin: WorldPoint, waypoints: Waypoint<TimedStop>[]): boolean {
  let isImproved = false;
  for (let start = 0; start < waypoints.length; start++) {
    const { timeSlot } = waypoints[start]!.stop;
    const before = waypoints[start - 1] ?? origin;
    for (let end = start + 1; waypoints[end]?.stop.timeSlot === timeSlot; end++) {
      const first = waypoints[start]!;
      const last = waypoints[end]!;
      const after = waypoints[end + 1];
      const entrySaving = getDistance(before, first) - getDistance(before, last);
      const exitSaving = after ? getDistance(last, after) - getDistance(first, after) : 0;
      if (entrySaving + exitSaving > MIN_IMPROVEMENT) {
        waypoints.splice(start, end - start + 1, ...waypoints.slice(start, end + 1).reverse());
        isImproved = true;
      }
    }
  }
  return isImproved;
}

/**
 * Orders `stops` by time slot, and within each slot for the shortest whole route from `origin`. The search is exact
 * unless a slot has more than MAX_EXACT_STOP_COUNT stops.
 */
export function orderStops<Stop extends TimedStop>(origin: Coordinates, stops: readonly Stop[]): Stop[] {
  const originPoint = projectCoordinates(origin);
  const timeSlots = Array.from(new Set(stops.map(({ timeSlot }) => timeSlot))).sort((first, second) => first - second);

  let routes: PartialRoute<Stop>[] = [{ length: 0, end: originPoint }];
  for (const timeSlot of timeSlots) {
    const waypoints = stops
      .filter((stop) => stop.timeSlot === timeSlot)
      .map((stop) => ({ ...projectCoordinates(stop.coordinates), stop }));
    const extendRoutes = waypoints.length <= MAX_EXACT_STOP_COUNT ? extendExactly : extendByNearestNeighbor;
    routes = extendRoutes(routes, waypoints);
  }

  const waypoints = listWaypoints(findMinimum(routes, ({ length }) => length));
  let isImproved = true;
  while (isImproved) isImproved = improveRoute(originPoint, waypoints);
  return waypoints.map(({ stop }) => stop);
}
