import { ROLE_LABELS } from '../../domain/roles';
import { formatCount } from '../../domain/text';
import type { Member } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectOpenJobCount, selectUserId } from '../../store/selectors';
import { ListRow } from '../ui/ListRow';
import { MemberAvatar } from './MemberAvatar';

interface MemberRowProps {
  member: Member;
  onPress: () => void;
}

export function MemberRow({ member: { userId, displayName, role }, onPress }: MemberRowProps) {
  const isCurrentUser = useAppSelector(selectUserId) === userId;
  const openJobCount = useAppSelector((state) => selectOpenJobCount(state, userId));
  return (
    <ListRow
      leading={<MemberAvatar userId={userId} name={displayName} />}
      title={isCurrentUser ? `${displayName} (you)` : displayName}
      subtitle={`${ROLE_LABELS[role]} · ${formatCount(openJobCount, 'open job')}`}
      onPress={onPress}
    />
  );
}
