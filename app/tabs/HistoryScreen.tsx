import { Screen } from '../../components/ui/Screen';
import { TabHeader } from './TabHeader';

export function HistoryScreen() {
  return <Screen header={<TabHeader title="History" />} />;
}
