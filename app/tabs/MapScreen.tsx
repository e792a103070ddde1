import { Screen } from '../../components/ui/Screen';
import { TabHeader } from './TabHeader';

export function MapScreen() {
  return <Screen header={<TabHeader title="Map" />} />;
}
