import { useMemo, useState } from 'react';

import { planDayRoute } from '../domain/map/dayRoute';
import { sortByDistance, splitByPin } from '../domain/map/jobLocations';
import { selectJobFilters } from '../store/slices/filters';
import { useAppSelector } from './useStore';
import { useToday } from './useToday';
import { useUserLocation } from './useUserLocation';
import { useVisibleJobs } from './useVisibleJobs';

type MapListKind = 'nearby' | 'route' | 'unpinned';

/** Returns what the Map tab shows, with or without a map: its jobs, the user's location and the open list. */
export function useMapContent() {
  const jobs = useVisibleJobs();
  const filters = useAppSelector(selectJobFilters);
  const today = useToday();
  const userLocation = useUserLocation();
  const [listKind, setListKind] = useState<MapListKind | null>(null);
  const { pinned, unpinned } = useMemo(() => splitByPin(jobs), [jobs]);
  const origin = userLocation.coordinates;

  const list = useMemo(() => {
    if (listKind === 'unpinned' && unpinned.length > 0) return { kind: listKind, jobs: unpinned };
    if (listKind === 'nearby' && origin) return { kind: listKind, jobs: sortByDistance(pinned, origin) };
    if (listKind === 'route' && origin) return { kind: listKind, route: planDayRoute(jobs, filters, origin, today) };
    return null;
  }, [listKind, jobs, pinned, unpinned, filters, origin, today]);

  return { jobs, pinnedJobs: pinned, unpinnedCount: unpinned.length, userLocation, list, setListKind };
}

export type MapContent = ReturnType<typeof useMapContent>;
export type MapList = NonNullable<MapContent['list']>;
