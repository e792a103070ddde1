import { useState } from 'react';

import { InviteList } from '../../components/members/InviteList';
import { InviteSheet } from '../../components/members/InviteSheet';
import { MemberRow } from '../../components/members/MemberRow';
import { MemberSheet } from '../../components/members/MemberSheet';
import { NewInviteSheet } from '../../components/members/NewInviteSheet';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Button } from '../../components/ui/Button';
import { ListGroup } from '../../components/ui/ListGroup';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { compareMembers } from '../../domain/members';
import { formatCount } from '../../domain/text';
import type { Invite } from '../../domain/types';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveMembers } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';

type OpenSheet = { type: 'member'; userId: string } | { type: 'newInvite' } | { type: 'invite'; invite: Invite };

export function MembersScreen({ navigation }: StackScreenProps<'Members'>) {
  const organization = useOrganization();
  const members = [...useAppSelector(selectActiveMembers)].sort(compareMembers);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const selectedMember = sheet?.type === 'member' && members.find(({ userId }) => userId === sheet.userId);

  const showInvite = (invite: Invite) => setSheet({ type: 'invite', invite });
  const closeSheet = () => setSheet(null);

  return (
    <ScrollScreen
      header={<ScreenHeader eyebrow={organization.name} title="Members" onBack={navigation.goBack} />}
      actionBar={<Button label="Invite a member" icon="person-add" onPress={() => setSheet({ type: 'newInvite' })} />}
    >
      <OfflineBanner message="You are offline. Invites and changes to members need a connection." />
      <SectionLabel title="Team" detail={formatCount(members.length, 'member')} />
      <ListGroup>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            onPress={() => setSheet({ type: 'member', userId: member.userId })}
          />
        ))}
      </ListGroup>
      <SectionLabel title="Open invites" />
      <InviteList onSelect={showInvite} />
      {selectedMember && <MemberSheet member={selectedMember} onClose={closeSheet} />}
      {sheet?.type === 'newInvite' && <NewInviteSheet onCreate={showInvite} onClose={closeSheet} />}
      {sheet?.type === 'invite' && <InviteSheet invite={sheet.invite} onClose={closeSheet} />}
    </ScrollScreen>
  );
}
