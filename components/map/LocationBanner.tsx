import { useServices } from '../../contexts/ServicesContext';
import type { UserLocation } from '../../hooks/useUserLocation';
import { Banner } from '../ui/Banner';

const MESSAGES: Partial<Record<UserLocation['status'], string>> = {
  denied: 'Allow location to see nearby jobs and plan a route.',
  unavailable: 'Your location was not found. Nearby and routes need it on.',
};

interface LocationBannerProps {
  status: UserLocation['status'];
}

export function LocationBanner({ status }: LocationBannerProps) {
  const { links } = useServices();
  const message = MESSAGES[status];
  if (!message) return null;
  return (
    <Banner variant="info" message={message} action={{ label: 'Settings', onPress: () => links.openSettings() }} />
  );
}
