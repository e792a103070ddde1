import { formatDay } from '../../domain/dateFormat';
import { getErrorMessage } from '../../domain/errorMessages';
import { formatInviteCode } from '../../domain/members';
import { ROLE_LABELS } from '../../domain/roles';
import type { Invite } from '../../domain/types';
import { useInvites } from '../../hooks/useInvites';
import { useOrganization } from '../../hooks/useOrganization';
import { useToday } from '../../hooks/useToday';
import { Banner } from '../ui/Banner';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SkeletonList } from '../ui/SkeletonList';

interface InviteListProps {
  onSelect: (invite: Invite) => void;
}

export function InviteList({ onSelect }: InviteListProps) {
  const today = useToday();
  const { data: invites, error, isFetching, refetch } = useInvites(useOrganization().id);

  if (error && !isFetching) {
    return (
      <Banner
        variant="warning"
        message={`Invites could not be loaded. ${getErrorMessage(error.code)}`}
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  if (!invites) return <SkeletonList label="Loading invites" variant="rows" count={1} />;
  return (
    <ListGroup>
      {invites.length === 0 && (
        <ListRow
          icon="key-outline"
          iconColor="neutral"
          title="No open invites"
          subtitle="Each invite is a code that works once."
        />
      )}
      {invites.map((invite) => (
        <ListRow
          key={invite.id}
          icon="key"
          iconColor="accent"
          title={formatInviteCode(invite.code)}
          subtitle={`${ROLE_LABELS[invite.role]} · Expires ${formatDay(invite.expiresAt, today)}`}
          onPress={() => onSelect(invite)}
        />
      ))}
    </ListGroup>
  );
}
