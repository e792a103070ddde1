import { RefreshControl } from 'react-native';

import { useTheme } from '../components/ui/theme';
import { showToast } from '../components/ui/Toast';
import { useSession } from '../contexts/SessionContext';
import { useAsyncAction } from './useAsyncAction';

/** Returns a list's `refreshControl`, which syncs when pulled. */
export function useSyncRefreshControl() {
  const { sync } = useSession();
  const { colors } = useTheme();

  const [handleRefresh, isRefreshing] = useAsyncAction(async () => {
    if (await sync.syncNow()) return;
    showToast({ variant: 'offline', message: 'Could not sync', detail: 'Showing what is saved on this phone.' });
  });

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
