import { useState } from 'react';

import { getErrorMessage } from '../../domain/errorMessages';
import { describeRemoval, isLastManager } from '../../domain/members';
import type { Member, Role } from '../../domain/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useAppSelector } from '../../hooks/useStore';
import { useChangeMemberRoleMutation, useRemoveMemberMutation } from '../../store/endpoints/members';
import { selectActiveMembers, selectOpenJobCount, selectUserId } from '../../store/selectors';
import { OfflineBanner } from '../sync/OfflineBanner';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/Toast';
import { RoleOptions } from './RoleOptions';

const ROLE_CHANGE_MESSAGES: Record<Role, string> = {
  manager: 'Managers can edit and delete jobs and customers, export data, and remove members.',
  mechanic: 'Mechanics cannot book jobs or manage the team. Invites and API tokens from this manager stop working.',
};

interface MemberSheetProps {
  member: Member;
  onClose: () => void;
}

export function MemberSheet({ member, onClose }: MemberSheetProps) {
  const { orgId, userId, displayName } = member;
  const confirmAction = useConfirmation();
  const [changeMemberRole, roleChange] = useChangeMemberRoleMutation();
  const [removeMember, removal] = useRemoveMemberMutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isCurrentUser = useAppSelector(selectUserId) === userId;
  const isOnlyManager = isLastManager(userId, useAppSelector(selectActiveMembers));
  const openJobCount = useAppSelector((state) => selectOpenJobCount(state, userId));

  function reportResult(error: { code?: string } | undefined, successMessage: string) {
    if (error) return setErrorMessage(getErrorMessage(error.code));
    showToast({ variant: 'success', message: successMessage });
    onClose();
  }

  const [confirmRoleChange] = useAsyncAction(async (role: Role) => {
    if (role === member.role) return;
    const isConfirmed = await confirmAction({
      title: `Make ${isCurrentUser ? 'yourself' : displayName} a ${role}?`,
      message: ROLE_CHANGE_MESSAGES[role],
      confirmLabel: 'Change role',
      isDestructive: role === 'mechanic',
    });
    if (!isConfirmed) return;
    const { error } = await changeMemberRole({ orgId, userId, role });
    reportResult(error, `${displayName} is now a ${role}`);
  });

  const [confirmRemoval] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: isCurrentUser ? 'Leave this organization?' : `Remove ${displayName}?`,
      message: describeRemoval(member, openJobCount),
      confirmLabel: isCurrentUser ? 'Leave' : 'Remove',
    });
    if (!isConfirmed) return;
    const { error } = await removeMember(member);
    reportResult(error, isCurrentUser ? 'You left the organization' : `${displayName} was removed`);
  });

  return (
    <Sheet title={displayName} subtitle={member.phone ?? 'Role and access'} onClose={onClose}>
      <OfflineBanner message="You are offline. Changing access needs a connection." />
      {isOnlyManager && <Banner variant="info" message={getErrorMessage('LAST_MANAGER')} />}
      {errorMessage !== null && <Banner variant="error" message={errorMessage} />}
      <RoleOptions
        selectedRole={member.role}
        pendingRole={roleChange.isLoading ? roleChange.originalArgs?.role : undefined}
        disabled={isOnlyManager || roleChange.isLoading || removal.isLoading}
        onSelect={confirmRoleChange}
      />
      <Button
        label={isCurrentUser ? 'Leave organization' : 'Remove member'}
        icon="person-remove-outline"
        variant="danger"
        disabled={isOnlyManager || roleChange.isLoading}
        isLoading={removal.isLoading}
        onPress={confirmRemoval}
      />
    </Sheet>
  );
}
