import { formatDay } from './dateFormat';
import { compareText, formatCount } from './text';
import type { Invite, Member } from './types';

/** `members` may include removed members. */
export function isLastManager(userId: string, members: readonly Member[]): boolean {
  const managers = members.filter(({ active, role }) => active && role === 'manager');
  return managers.length === 1 && managers[0]?.userId === userId;
}

/** Orders managers first, then by name. */
export function compareMembers(first: Member, second: Member): number {
  if (first.role !== second.role) return first.role === 'manager' ? -1 : 1;
  return compareText(first.displayName, second.displayName);
}

export function describeRemoval({ role }: Member, openJobCount: number): string {
  const sentences = [
    openJobCount === 0 ? 'No open jobs are affected.' : `${formatCount(openJobCount, 'open job')} will be unassigned.`,
    role === 'manager' && 'Invites and API tokens from this manager stop working.',
    'Past work stays, under the same name.',
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Returns "ABCD-2345". */
export const formatInviteCode = (code: string) => `${code.slice(0, code.length / 2)}-${code.slice(code.length / 2)}`;

export function buildInviteMessage({ code, expiresAt }: Invite, organizationName: string, today: Date): string {
  return (
    `Join ${organizationName} on Spokeday. Sign in, choose “Enter invite code” and type ${formatInviteCode(code)}. ` +
    `The code works once, and expires on ${formatDay(expiresAt, today)}.`
  );
}
