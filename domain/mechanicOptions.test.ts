import { buildMember, USER_ID } from '../tests/support/builders';
import { listMechanicOptions } from './mechanicOptions';

const buildColleague = (displayName, active = true) => buildMember({ userId: displayName, displayName, active });
const listLabels = (colleagues) =>
  listMechanicOptions([...colleagues, buildMember()], USER_ID).map(({ label }) => label);

test('the user comes first and a removed member last', () => {
  const colleagues = [buildColleague('Sam Okafor'), buildColleague('Alex Rivera', false), buildColleague('Priya Nair')];

  expect(listLabels(colleagues)).toEqual(['Me', 'Priya', 'Sam', 'Unassigned', 'Alex']);
});

test('members who share a first name are named in full', () => {
  const colleagues = [buildColleague('Sam Okafor'), buildColleague('Sam Berg')];

  expect(listLabels(colleagues)).toEqual(['Me', 'Sam Berg', 'Sam Okafor', 'Unassigned']);
});
