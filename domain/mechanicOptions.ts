import { UNASSIGNED } from './jobFilters';
import { compareText, getFirstName } from './text';
import type { Member } from './types';

interface MechanicOption {
  /** A user id or UNASSIGNED. */
  id: string;
  label: string;
}

/** Lists the user, the other members by name, Unassigned, then removed members. A shared first name is given in full. */
export function listMechanicOptions(members: readonly Member[], userId: string): MechanicOption[] {
  const colleagues = members
    .filter((member) => member.userId !== userId)
    .sort((first, second) => compareText(first.displayName, second.displayName));
  const firstNames = colleagues.map(({ displayName }) => getFirstName(displayName));

  function createOption({ userId: id, displayName }: Member): MechanicOption {
    const firstName = getFirstName(displayName);
    const isUnique = firstNames.indexOf(firstName) === firstNames.lastIndexOf(firstName);
    return { id, label: isUnique ? firstName : displayName };
  }

  return [
    { id: userId, label: 'Me' },
    ...colleagues.filter(({ active }) => active).map(createOption),
    { id: UNASSIGNED, label: 'Unassigned' },
    ...colleagues.filter(({ active }) => !active).map(createOption),
  ];
}
