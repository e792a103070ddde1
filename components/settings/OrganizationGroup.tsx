import { useNavigation } from '@react-navigation/native';

import { formatCount } from '../../domain/text';
import { useInvites } from '../../hooks/useInvites';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveMembers, selectCustomers } from '../../store/selectors';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

function MembersRow() {
  const navigation = useNavigation();
  const memberCount = useAppSelector(selectActiveMembers).length;
  const inviteCount = useInvites(useOrganization().id).data?.length ?? 0;
  const inviteSuffix = inviteCount > 0 ? `, ${formatCount(inviteCount, 'open invite')}` : '';
  return (
    <ListRow
      icon="people"
      iconColor="accent"
      title="Members"
      subtitle={formatCount(memberCount, 'member') + inviteSuffix}
      onPress={() => navigation.navigate('Members')}
    />
  );
}

interface OrganizationGroupProps {
  canManage: boolean;
}

export function OrganizationGroup({ canManage }: OrganizationGroupProps) {
  const navigation = useNavigation();
  const { name } = useOrganization();
  const customerCount = useAppSelector((state) => selectCustomers(state)?.getAll().length);

  return (
    <ListGroup>
      <ListRow
        icon="swap-horizontal"
        title="Switch organization"
        subtitle={name}
        onPress={() => navigation.navigate('OrganizationPicker')}
      />
      {canManage && <MembersRow />}
      {customerCount !== undefined && (
        <ListRow
          icon="person"
          iconColor="info"
          title="Customers"
          subtitle={formatCount(customerCount, 'customer')}
          onPress={() => navigation.navigate('Customers')}
        />
      )}
      {canManage && (
        <ListRow
          icon="business"
          iconColor="warning"
          title="Organization settings"
          subtitle="Name and default scope"
          onPress={() => navigation.navigate('OrganizationSettings')}
        />
      )}
    </ListGroup>
  );
}
