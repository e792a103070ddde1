import type { MapList } from '../../hooks/useMapContent';
import { JobListCard, type JobListCardProps } from './JobListCard';
import { RouteCard } from './RouteCard';

interface MapListCardProps extends Pick<JobListCardProps, 'onSelectJob' | 'onClose'> {
  list: MapList;
}

export function MapListCard({ list, ...cardProps }: MapListCardProps) {
  switch (list.kind) {
    case 'route':
      return <RouteCard route={list.route} {...cardProps} />;
    case 'nearby': {
      const subtitle =
        list.jobs.length > 0 ? 'Straight-line distance from you' : 'No job with a pin matches the filters.';
      return <JobListCard title="Nearby jobs" subtitle={subtitle} items={list.jobs} {...cardProps} />;
    }
    case 'unpinned': {
      const subtitle = 'A manager can edit a job to add its pin.';
      return <JobListCard title="Not on the map" subtitle={subtitle} items={list.jobs} {...cardProps} />;
    }
  }
}
