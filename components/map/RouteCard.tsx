import { DATE_RANGES } from '../../domain/jobFilters';
import { formatDistance } from '../../domain/map/coordinates';
import type { DayRoute } from '../../domain/map/dayRoute';
import { formatCount } from '../../domain/text';
import type { Scope } from '../../domain/types';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useJobActions } from '../../hooks/useJobActions';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { JobListCard, type JobListCardProps } from './JobListCard';

const SCOPE_TEXTS: Record<Scope, { stopNoun: string; footnote: string }> = {
  mechanic: { stopNoun: 'collection', footnote: 'Mechanic scope leaves out drop-offs. Choose All to add them.' },
  customer: { stopNoun: 'drop-off', footnote: 'Customer scope leaves out collections. Choose All to add them.' },
  all: { stopNoun: 'stop', footnote: 'Not driving to drop-offs? Choose Mechanic scope in the filters.' },
};

interface RouteCardProps extends Pick<JobListCardProps, 'onSelectJob' | 'onClose'> {
  route: DayRoute;
}

export function RouteCard({ route: { day, scope, stops, totalMeters, excludedJobs }, ...cardProps }: RouteCardProps) {
  const { openDirections } = useJobActions();
  const unit = useDistanceUnit();
  const [nextStop] = stops;
  const { stopNoun, footnote } = SCOPE_TEXTS[scope];
  const isPinMissing = excludedJobs.some(({ exclusionReason }) => exclusionReason === 'noPin');

  const subtitle = (
    <>
      {nextStop
        ? `${formatCount(stops.length, stopNoun)} · ${formatDistance(totalMeters, unit)} in straight lines`
        : `No ${stopNoun}s are left on the map.`}
      {excludedJobs.length > 0 && (
        <Text variant="caption" color={isPinMissing ? 'warning' : 'textSecondary'}>
          {`\nLeaves out ${formatCount(excludedJobs.length, 'job')}, listed last`}
        </Text>
      )}
    </>
  );
  const navigateButton = nextStop && (
    <Button label="Navigate to stop 1" icon="navigate" size="small" onPress={() => openDirections(nextStop.job)} />
  );

  return (
    <JobListCard
      title={`${DATE_RANGES[day].label}'s route`}
      subtitle={subtitle}
      items={[...stops, ...excludedJobs]}
      footnote={footnote}
      footer={navigateButton}
      {...cardProps}
    />
  );
}
