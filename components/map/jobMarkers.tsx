import { View } from 'react-native';

import type { EntityTable } from '../../domain/entityTable';
import type { Coordinates } from '../../domain/map/coordinates';
import type { LocationGroup, PinnedJob } from '../../domain/map/jobLocations';
import { formatJobNumber } from '../../domain/outbox/subject';
import { STATUS_LABELS } from '../../domain/status';
import type { Customer, Job } from '../../domain/types';
import type { MapMarker } from '../../services/map';
import { createThemedStyles, radii, STATUS_APPEARANCE } from '../ui/theme';
import { buildBadgeMarker } from './buildBadgeMarker';

type JobGroup = LocationGroup<PinnedJob & { stopNumber?: number }>;

interface JobMarkerOptions {
  customers: EntityTable<Customer> | undefined;
  isSelected: boolean;
  onSelect: (job: Job) => void;
}

export function buildJobMarker({ key, items }: JobGroup, options: JobMarkerOptions): MapMarker {
  const { customers, isSelected, onSelect } = options;
  const [{ job, coordinates, stopNumber }] = items;
  const description =
    items.length > 1
      ? `${items.length} jobs at ${job.address}`
      : [customers?.get(job.customerId)?.name, formatJobNumber(job.number), STATUS_LABELS[job.status]].join(', ');

  return buildBadgeMarker({
    id: key,
    coordinates,
    label: `${stopNumber ? `Marker ${stopNumber}` : 'Marker'}: ${description}`,
    badge: { ...STATUS_APPEARANCE[job.status], text: stopNumber?.toString(), count: items.length, isSelected },
    onPress: () => onSelect(job),
  });
}

export function buildUserMarker(coordinates: Coordinates): MapMarker {
  return { key: 'user', coordinates, label: 'Your location', content: <UserDot />, zIndex: 0 };
}

function UserDot() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  halo: { padding: 15, borderRadius: radii.full, backgroundColor: `${colors.userLocation}38` },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.onBrand,
    backgroundColor: colors.userLocation,
  },
}));
