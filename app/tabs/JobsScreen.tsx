import { Screen } from '../../components/ui/Screen';
import { TabHeader } from './TabHeader';

export function JobsScreen() {
  return <Screen header={<TabHeader title="Jobs" />} />;
}
