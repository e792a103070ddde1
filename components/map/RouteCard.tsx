import { DATE_RANGES } from '../../domain/jobFilters';
import { formatDistance } from '../../domain/map/coordinates';
import type { DayRoute } from '../../domain/map/dayRoute';
import { formatCount } from '../../domain/text';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useJobActions } from '../../hooks/useJobActions';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { JobListCard, type JobListCardProps } from './JobListCard';

interface RouteCardProps extends Pick<JobListCardProps, 'onSelectJob' | 'onClose'> {
  route: DayRoute;
}

export function RouteCard({ route: { day, stops, totalMeters, unpinnedCount }, ...cardProps }: RouteCardProps) {
  const { openDirections } = useJobActions();
  const unit = useDistanceUnit();
  const [nextStop] = stops;

  const subtitle = (
    <>
      {nextStop
        ? `${formatCount(stops.length, 'stop')} · ${formatDistance(totalMeters, unit)} in straight lines`
        : 'No collections or drop-offs are left on the map.'}
      {unpinnedCount > 0 && (
        <Text variant="caption" color="warning">
          {`\nLeaves out ${formatCount(unpinnedCount, 'stop')} without a pin`}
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
      items={stops}
      footer={navigateButton}
      {...cardProps}
    />
  );
}
