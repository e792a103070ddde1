import { Screen } from '../../components/ui/Screen';
import { TabHeader } from './TabHeader';

export function SettingsScreen() {
  return <Screen header={<TabHeader title="Settings" />} />;
}
