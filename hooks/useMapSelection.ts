import { useState } from 'react';

import type { MapFocus } from '../domain/map/camera';
import { type Coordinates, getCoordinates } from '../domain/map/coordinates';
import type { Job } from '../domain/types';
import { selectJobs } from '../store/selectors';
import { useAppSelector } from './useStore';

interface MapSelectionOptions {
  /** What the map fits while no job is selected. */
  overviewLocations: readonly Coordinates[];
  /** A new value fits the overview again, unless a job is selected. */
  overviewKey: string;
  /** A new value clears the selection. */
  resetKey: string;
  /** Each new object selects its job and zooms to it. */
  jobRequest: { jobId: string } | undefined;
}

/** Holds the selected job, and decides when the map moves. */
export function useMapSelection(options: MapSelectionOptions) {
  const { overviewLocations, overviewKey, resetKey, jobRequest } = options;
  const jobs = useAppSelector(selectJobs);
  const [selectedJobId, setSelectedJobId] = useState<string | null>(null);
  const [focus, setFocus] = useState<MapFocus | null>(null);
  const [previous, setPrevious] = useState<Partial<MapSelectionOptions>>({});
  const selectedJob = selectedJobId === null ? undefined : jobs?.get(selectedJobId);

  function fitLocations(locations: readonly Coordinates[]) {
    setSelectedJobId(null);
    setFocus({ kind: 'fit', locations });
  }

  function selectJob(job: Job) {
    const location = getCoordinates(job);
    setSelectedJobId(job.id);
    setFocus(location ? { kind: 'center', location } : { kind: 'fit', locations: overviewLocations });
  }

  function clearSelection() {
    setSelectedJobId(null);
    setFocus(null);
  }

  if (jobRequest !== previous.jobRequest || resetKey !== previous.resetKey || overviewKey !== previous.overviewKey) {
    setPrevious(options);
    const requestedJob = jobRequest && jobRequest !== previous.jobRequest && jobs?.get(jobRequest.jobId);
    if (requestedJob) {
      const location = getCoordinates(requestedJob);
      setSelectedJobId(requestedJob.id);
      setFocus({ kind: 'fit', locations: location ? [location] : overviewLocations });
    } else if (!selectedJob || resetKey !== previous.resetKey) {
      fitLocations(overviewLocations);
    }
  }

  return { selectedJob, focus, selectJob, clearSelection, fitLocations };
}
