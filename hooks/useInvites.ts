import { useEffect } from 'react';

import { useListInvitesQuery } from '../store/endpoints/members';
import { selectActiveMembers } from '../store/selectors';
import { useAppSelector } from './useStore';

/** Returns the query for the open invites. Managers only. */
export function useInvites(orgId: string) {
  const members = useAppSelector(selectActiveMembers);
  const isConnected = useAppSelector((state) => state.connection.isConnected);
  const query = useListInvitesQuery(orgId);
  const { refetch } = query;

  // Invites are not in the change feed. A new member uses one, and a demotion or removal revokes some.
  useEffect(() => {
    if (isConnected) void refetch();
  }, [refetch, members, isConnected]);

  return query;
}
