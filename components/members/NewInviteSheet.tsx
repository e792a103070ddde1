import { getErrorMessage } from '../../domain/errorMessages';
import type { Invite, Role } from '../../domain/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOrganization } from '../../hooks/useOrganization';
import { useCreateInviteMutation } from '../../store/endpoints/members';
import { OfflineBanner } from '../sync/OfflineBanner';
import { Banner } from '../ui/Banner';
import { Sheet } from '../ui/Sheet';
import { RoleOptions } from './RoleOptions';

interface NewInviteSheetProps {
  onCreate: (invite: Invite) => void;
  onClose: () => void;
}

export function NewInviteSheet({ onCreate, onClose }: NewInviteSheetProps) {
  const orgId = useOrganization().id;
  const [createInvite, { error, isLoading, originalArgs }] = useCreateInviteMutation();

  const [inviteMember] = useAsyncAction(async (role: Role) => {
    const { data: invite } = await createInvite({ orgId, role });
    if (invite) onCreate(invite);
  });

  return (
    <Sheet title="Invite a member" subtitle="Choose the role they join with" onClose={onClose}>
      {error ? (
        <Banner variant="error" message={getErrorMessage(error.code)} />
      ) : (
        <OfflineBanner message="You are offline. Creating an invite needs a connection." />
      )}
      <RoleOptions
        pendingRole={isLoading ? originalArgs?.role : undefined}
        disabled={isLoading}
        onSelect={inviteMember}
      />
    </Sheet>
  );
}
