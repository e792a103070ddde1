import type { VisibleJob } from '../jobFilters';
import { type Coordinates, getCoordinates, getDistanceMeters } from './coordinates';

export interface PinnedJob extends VisibleJob {
  coordinates: Coordinates;
}

export interface LocationGroup<Item> {
  key: string;
  items: [Item, ...Item[]];
}

/** Five decimals are about one metre. */
export const getLocationKey = ({ lat, lng }: Coordinates) => `${lat.toFixed(5)},${lng.toFixed(5)}`;

export function splitByPin<Item extends VisibleJob>(items: readonly Item[]) {
  const pinned: (Item & PinnedJob)[] = [];
  const unpinned: Item[] = [];
  for (const item of items) {
    const coordinates = getCoordinates(item.job);
    if (coordinates) pinned.push({ ...item, coordinates });
    else unpinned.push(item);
  }
  return { pinned, unpinned };
}

/** Groups the jobs whose markers would cover each other. Of several items for one job, it keeps the first. */
export function groupByLocation<Item extends PinnedJob>(items: readonly Item[]): LocationGroup<Item>[] {
  const groups = new Map<string, LocationGroup<Item>>();
  const jobIds = new Set<string>();
  for (const item of items) {
    if (jobIds.has(item.job.id)) continue;
    jobIds.add(item.job.id);
    const key = getLocationKey(item.coordinates);
    const group = groups.get(key);
    if (group) group.items.push(item);
    else groups.set(key, { key, items: [item] });
  }
  return Array.from(groups.values());
}

export function sortByDistance(jobs: readonly PinnedJob[], origin: Coordinates) {
  return jobs
    .map((item) => ({ ...item, distanceMeters: getDistanceMeters(origin, item.coordinates) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
