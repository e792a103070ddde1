import { createSelector } from '@reduxjs/toolkit';

import { compareMembers } from '../../domain/members';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveMembers } from '../../store/selectors';
import { Avatar, type AvatarProps } from '../ui/Avatar';
import { getAvatarColor } from '../ui/avatarColors';

interface MemberAvatarProps extends Omit<AvatarProps, 'color'> {
  userId: string | null;
}

const selectColorsByUserId = createSelector([selectActiveMembers], (members) => {
  const colorsByUserId = new Map<string | null, string>();
  // The order is the same on every device, and so are the colours.
  for (const { userId, displayName } of [...members].sort(compareMembers)) {
    colorsByUserId.set(userId, getAvatarColor(displayName, [...colorsByUserId.values()]));
  }
  return colorsByUserId;
});

/** An avatar whose colour no other active member has, as long as the palette has enough. */
export function MemberAvatar({ userId, ...avatarProps }: MemberAvatarProps) {
  const color = useAppSelector((state) => selectColorsByUserId(state).get(userId));
  return <Avatar {...avatarProps} color={color} />;
}
