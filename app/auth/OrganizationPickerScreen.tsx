import { SignOutRow } from '../../components/account/SignOutRow';
import { SyncStatusRow } from '../../components/sync/SyncStatusRow';
import { Avatar } from '../../components/ui/Avatar';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { ROLE_LABELS } from '../../domain/roles';
import type { UserOrganization } from '../../domain/types';
import { useAccountRefresh } from '../../hooks/useAccountRefresh';
import { useOpenOrganization } from '../../hooks/useOpenOrganization';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveOrgId, selectOrganizations } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';

interface OrganizationRowProps {
  organization: UserOrganization;
}

function OrganizationRow({ organization }: OrganizationRowProps) {
  const openOrganization = useOpenOrganization();
  const isActive = useAppSelector(selectActiveOrgId) === organization.id;
  const roleLabel = ROLE_LABELS[organization.role];
  return (
    <ListRow
      title={organization.name}
      subtitle={isActive ? `${roleLabel} · Current` : roleLabel}
      leading={<Avatar name={organization.name} />}
      trailing={isActive && <Icon name="checkmark-circle" size={22} color="primary" />}
      onPress={() => openOrganization(organization)}
    />
  );
}

export function OrganizationPickerScreen({ navigation }: StackScreenProps<'OrganizationPicker'>) {
  const organizations = useAppSelector(selectOrganizations);
  const hasActiveOrganization = useAppSelector(selectActiveOrgId) !== null;
  const displayName = useAppSelector((state) => state.account.user?.displayName);
  const { status, refreshAccount } = useAccountRefresh();
  const hasOrganizations = organizations.length > 0;

  const openCreateForm = () => navigation.navigate('CreateOrganization');
  const openInviteForm = () => navigation.navigate('AcceptInvite');

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          eyebrow={displayName}
          title="Organizations"
          onBack={hasActiveOrganization ? navigation.goBack : undefined}
        />
      }
    >
      {status === 'failed' && (
        <Banner
          variant="offline"
          message="The server cannot be reached, so this list may be out of date."
          action={{ label: 'Try again', onPress: refreshAccount }}
        />
      )}
      {hasOrganizations && (
        <>
          <SectionLabel title="Choose where to work" />
          <ListGroup>
            {organizations.map((organization) => (
              <OrganizationRow key={organization.id} organization={organization} />
            ))}
          </ListGroup>
          <SectionLabel title="Add another" />
          <ListGroup>
            <ListRow icon="add" title="Create organization" subtitle="Set up a new workshop" onPress={openCreateForm} />
            <ListRow
              icon="key"
              iconColor="accent"
              title="Enter invite code"
              subtitle="Join a team"
              onPress={openInviteForm}
            />
          </ListGroup>
        </>
      )}
      {!hasOrganizations && status === 'loading' && <SkeletonList label="Loading organizations" variant="rows" />}
      {!hasOrganizations && status !== 'loading' && (
        <EmptyState
          icon="storefront"
          title="Welcome to Spokeday"
          message="Set up your workshop, or join one with a code from its manager."
        >
          <Button label="Create organization" icon="add" onPress={openCreateForm} />
          <Button label="Enter invite code" icon="key-outline" variant="secondary" onPress={openInviteForm} />
        </EmptyState>
      )}
      <SectionLabel title="Account" />
      <ListGroup>
        <ListRow
          icon="person-circle"
          iconColor="info"
          title="Profile"
          subtitle="Your details and password"
          onPress={() => navigation.navigate('Profile')}
        />
        <SyncStatusRow />
        <SignOutRow />
      </ListGroup>
    </ScrollScreen>
  );
}
