import { ActivityIndicator } from 'react-native';

import { useSignOut } from '../../hooks/useSignOut';
import { useAppSelector } from '../../hooks/useStore';
import { ListRow } from '../ui/ListRow';
import { useTheme } from '../ui/theme';

export function SignOutRow() {
  const { colors } = useTheme();
  const email = useAppSelector((state) => state.account.user?.email);
  const { signOut, isSigningOut } = useSignOut();
  return (
    <ListRow
      icon="log-out"
      iconColor="danger"
      title="Sign out"
      subtitle={email}
      trailing={isSigningOut && <ActivityIndicator color={colors.textSecondary} aria-hidden />}
      onPress={signOut}
    />
  );
}
