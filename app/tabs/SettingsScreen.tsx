import { useNavigation } from '@react-navigation/native';

import { ProfileCard } from '../../components/account/ProfileCard';
import { SignOutRow } from '../../components/account/SignOutRow';
import { ThemeControl } from '../../components/account/ThemeControl';
import { ManagerGroups } from '../../components/settings/ManagerGroups';
import { OrganizationGroup } from '../../components/settings/OrganizationGroup';
import { SyncNowRow } from '../../components/sync/SyncNowRow';
import { SyncStatusRow } from '../../components/sync/SyncStatusRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { ROLE_LABELS } from '../../domain/roles';
import { useAppSelector } from '../../hooks/useStore';
import { selectRole, selectWorkspace } from '../../store/selectors';
import { TabHeader } from './TabHeader';

export function SettingsScreen() {
  const navigation = useNavigation();
  const displayName = useAppSelector((state) => state.account.user?.displayName ?? 'Your profile');
  const role = useAppSelector(selectRole);
  const hasWorkspace = useAppSelector((state) => selectWorkspace(state) !== undefined);
  const canManage = role === 'manager' && hasWorkspace;

  return (
    <ScrollScreen header={<TabHeader title="Settings" />}>
      <ProfileCard
        displayName={displayName}
        roleLabel={ROLE_LABELS[role]}
        onPress={() => navigation.navigate('Profile')}
      />
      <SectionLabel title="Organization" />
      <OrganizationGroup canManage={canManage} />
      <SectionLabel title="Sync" />
      <ListGroup>
        <SyncNowRow />
        <SyncStatusRow />
      </ListGroup>
      {canManage && <ManagerGroups />}
      <SectionLabel title="Theme" />
      <ThemeControl />
      <SectionLabel title="Account" />
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </ScrollScreen>
  );
}
