import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import { JobMap } from '../../components/map/JobMap';
import { MapFallback } from '../../components/map/MapFallback';
import { Screen } from '../../components/ui/Screen';
import { useServices } from '../../contexts/ServicesContext';
import { useMapContent } from '../../hooks/useMapContent';
import type { TabParamList } from '../navigation/routes';
import { TabHeader } from './TabHeader';

export function MapScreen({ route }: BottomTabScreenProps<TabParamList, 'Map'>) {
  const hasMap = useServices().map.MapView !== null;
  const content = useMapContent();
  return (
    <Screen header={<TabHeader title="Map" />}>
      {hasMap ? (
        <JobMap content={content} jobRequest={route.params} />
      ) : (
        <MapFallback content={content} jobRequest={route.params} />
      )}
    </Screen>
  );
}
