import { buildMember, ORG_ID, USER_ID } from '../tests/support/builders';
import { buildDeletionWarning, getDeletionEffect } from './accountDeletion';

const buildTeam = (otherMemberFields) => ({
  orgId: ORG_ID,
  name: 'Hilltop Bikes',
  members: [buildMember(), buildMember({ userId: 'other', ...otherMemberFields })],
});

test.each([
  ['a manager', { role: 'manager' }, 'leavesOrganization'],
  ['a mechanic', { role: 'mechanic' }, 'needsAnotherManager'],
  ['removed', { active: false }, 'deletesOrganization'],
])('the effect on an organization whose other member is %s', (_description, otherMemberFields, expectedEffect) => {
  expect(getDeletionEffect(buildTeam(otherMemberFields), USER_ID)).toBe(expectedEffect);
});

test('the warning counts unsent changes', () => {
  expect(buildDeletionWarning([], USER_ID, 2)).toBe(
    '2 unsent changes on this phone will be lost. This cannot be undone.',
  );
});
