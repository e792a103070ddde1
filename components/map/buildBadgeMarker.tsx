import type { MapMarker } from '../../services/map';
import { MarkerBadge, type MarkerBadgeProps } from './MarkerBadge';

interface BadgeMarkerOptions extends Pick<MapMarker, 'coordinates' | 'label' | 'onPress'> {
  id: string;
  badge: MarkerBadgeProps;
}

export function buildBadgeMarker({ id, badge, ...marker }: BadgeMarkerOptions): MapMarker {
  return {
    ...marker,
    key: `${id} ${JSON.stringify(badge)}`,
    content: <MarkerBadge {...badge} />,
    zIndex: badge.isSelected ? 2 : 1,
  };
}
