import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '../../domain/map/coordinates';
import type { MapContent } from '../../hooks/useMapContent';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { spacing } from '../ui/theme';

interface MapControlsProps {
  content: MapContent;
  onShowOverview: () => void;
  onShowUser: (coordinates: Coordinates) => void;
}

export function MapControls({
  content: { userLocation, list, setListKind },
  onShowOverview,
  onShowUser,
}: MapControlsProps) {
  const { status, coordinates } = userLocation;
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.leading } as const;

  return (
    <View style={styles.row}>
      {list && <Button label="Back to list" icon="list" onPress={onShowOverview} {...buttonProps} />}
      {!list && status === 'locating' && <Button label="Finding you" isLoading {...buttonProps} />}
      {!list && status === 'located' && (
        <Button label="Plan route" icon="trail-sign-outline" onPress={() => setListKind('route')} {...buttonProps} />
      )}
      {!list && <IconButton icon="scan-outline" label="Show all jobs" variant="outlined" onPress={onShowOverview} />}
      {coordinates && (
        <IconButton icon="locate" label="Show my location" variant="outlined" onPress={() => onShowUser(coordinates)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
  leading: { marginRight: 'auto' },
});
