import { useMemo } from 'react';

import { type Coordinates, getCoordinates } from '../domain/map/coordinates';
import { selectJobs } from '../store/selectors';
import { useAppSelector } from './useStore';

/** Returns the pins of all cached jobs. They outline the workshop's area, for a map that has nothing else to show. */
export function useServiceArea(): Coordinates[] {
  const jobs = useAppSelector(selectJobs);
  return useMemo(() => jobs?.getAll().flatMap((job) => getCoordinates(job) ?? []) ?? [], [jobs]);
}
