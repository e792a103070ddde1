import { ROLE_LABELS } from '../../domain/roles';
import { compareText } from '../../domain/text';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveMembers } from '../../store/selectors';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';
import { MemberAvatar } from './MemberAvatar';

interface MechanicPickerSheetProps {
  selectedUserId: string | null;
  /** Receives null for Unassigned. The caller closes the sheet. */
  onSelect: (userId: string | null) => void;
  onClose: () => void;
}

/** Lists managers too, since in a small workshop they also repair bikes. */
export function MechanicPickerSheet({ selectedUserId, onSelect, onClose }: MechanicPickerSheetProps) {
  const members = useAppSelector(selectActiveMembers);
  const sortedMembers = [...members].sort((first, second) => compareText(first.displayName, second.displayName));

  return (
    <Sheet title="Assign mechanic" onClose={onClose}>
      {sortedMembers.map(({ userId, displayName, role }) => (
        <OptionRow
          key={userId}
          title={displayName}
          description={ROLE_LABELS[role]}
          leading={<MemberAvatar userId={userId} name={displayName} size={46} />}
          isSelected={userId === selectedUserId}
          onPress={() => onSelect(userId)}
        />
      ))}
      <OptionRow
        title="Unassigned"
        description="Decide later"
        icon="person-outline"
        color="neutral"
        isSelected={selectedUserId === null}
        onPress={() => onSelect(null)}
      />
    </Sheet>
  );
}
