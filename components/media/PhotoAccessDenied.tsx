import { useServices } from '../../contexts/ServicesContext';
import type { PhotoSource } from '../../domain/photos';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

const EXPLANATIONS = {
  camera: {
    icon: 'camera',
    title: 'Camera access is off',
    message: 'Spokeday needs the camera to add photos of a bike to its job. Allow it in Settings, then come back.',
  },
  library: {
    icon: 'images',
    title: 'Photo access is off',
    message: 'Spokeday needs your library to add the photos you choose. Allow it in Settings, then come back.',
  },
} as const;

interface PhotoAccessDeniedProps {
  source: PhotoSource;
  onRetry: () => void;
  onDismiss: () => void;
}

export function PhotoAccessDenied({ source, onRetry, onDismiss }: PhotoAccessDeniedProps) {
  const { links } = useServices();
  return (
    <EmptyState {...EXPLANATIONS[source]}>
      <Button label="Open Settings" icon="settings-outline" onPress={() => links.openSettings()} />
      <Button label="Try again" variant="secondary" onPress={onRetry} />
      <Button label="Not now" variant="plain" onPress={onDismiss} />
    </EmptyState>
  );
}
