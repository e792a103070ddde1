import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../components/ui/theme';
import { showToast } from '../components/ui/Toast';
import { useSession } from '../contexts/SessionContext';

/** Returns a list's `refreshControl`, which syncs when pulled. */
export function useSyncRefreshControl() {
  const { sync } = useSession();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    const isSynced = await sync.syncNow();
    setIsRefreshing(false);
    if (!isSynced)
      showToast({ variant: 'offline', message: 'Could not sync', detail: 'Showing what is saved on this phone.' });
  }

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
