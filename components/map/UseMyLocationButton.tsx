import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { Coordinates } from '../../domain/map/coordinates';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const WARNINGS = {
  denied: 'Spokeday is not allowed to use your location.',
  unavailable: 'Your location could not be found. Check that location is on, then try again.',
  approximate: 'Your phone only gave a rough location, so the pin may be far from the door.',
};

interface UseMyLocationButtonProps {
  onLocate: (coordinates: Coordinates) => void;
}

export function UseMyLocationButton({ onLocate }: UseMyLocationButtonProps) {
  const { links, location } = useServices();
  const [status, setStatus] = useState<'idle' | 'locating' | keyof typeof WARNINGS>('idle');

  async function locateUser() {
    setStatus('locating');
    if (!(await location.requestPermission())) return setStatus('denied');
    const position = await location.getPosition();
    if (!position) return setStatus('unavailable');
    setStatus(position.isApproximate ? 'approximate' : 'idle');
    onLocate(position.coordinates);
  }

  return (
    <>
      <Button
        label="Use my location"
        icon="locate"
        variant="secondary"
        size="small"
        isLoading={status === 'locating'}
        onPress={locateUser}
      />
      {status !== 'idle' && status !== 'locating' && (
        <Banner
          variant="warning"
          message={WARNINGS[status]}
          action={{ label: 'Settings', onPress: () => links.openSettings() }}
        />
      )}
    </>
  );
}
