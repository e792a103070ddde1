import { useMember } from './useStore';

export const useMemberName = (userId: string | null) => useMember(userId)?.displayName ?? 'Former member';
