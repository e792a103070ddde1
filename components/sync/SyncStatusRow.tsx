import { useNavigation } from '@react-navigation/native';

import { useSyncState } from '../../hooks/useSyncState';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { SYNC_STATUS_DETAILS } from './syncStatusDetails';

export function SyncStatusRow() {
  const navigation = useNavigation();
  const { status, attentionCount } = useSyncState();
  return (
    <ListRow
      icon="list"
      title="Sync status"
      subtitle={SYNC_STATUS_DETAILS[status].title}
      trailing={attentionCount > 0 && <Pill label={`${attentionCount} to review`} color="warning" />}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
