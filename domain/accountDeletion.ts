import { isLastManager } from './members';
import { formatCount } from './text';
import type { Member } from './types';

export interface Team {
  orgId: string;
  name: string;
  /** Includes removed members. */
  members: Member[];
}

type DeletionEffect = 'leavesOrganization' | 'deletesOrganization' | 'needsAnotherManager';

/** Returns what deleting the account of `userId` does to one of their organizations. */
export function getDeletionEffect({ members }: Team, userId: string): DeletionEffect {
  if (members.filter(({ active }) => active).length === 1) return 'deletesOrganization';
  return isLastManager(userId, members) ? 'needsAnotherManager' : 'leavesOrganization';
}

export function buildDeletionWarning(teams: Team[], userId: string, unsentCount: number): string {
  const sentences = teams
    .filter((team) => getDeletionEffect(team, userId) === 'deletesOrganization')
    .map(({ name }) => `${name} is deleted too, with all its jobs, customers and photos.`);
  if (unsentCount > 0) sentences.push(`${formatCount(unsentCount, 'unsent change')} on this phone will be lost.`);
  return [...sentences, 'This cannot be undone.'].join(' ');
}
