import { listMechanicOptions } from '../../domain/mechanicOptions';
import type { Member } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectUserId } from '../../store/selectors';
import { Chip } from '../ui/Chip';

interface MechanicChipsProps {
  members: readonly Member[];
  selectedIds: readonly string[];
  /** By user id or UNASSIGNED. Without it, the chips show no count. */
  jobCounts?: ReadonlyMap<string, number>;
  onChange: (selectedIds: string[]) => void;
}

export function MechanicChips({ members, selectedIds, jobCounts, onChange }: MechanicChipsProps) {
  const userId = useAppSelector(selectUserId);

  return listMechanicOptions(members, userId).map(({ id, label }) => {
    const isSelected = selectedIds.includes(id);
    return (
      <Chip
        key={id}
        label={label}
        count={jobCounts && (jobCounts.get(id) ?? 0)}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? selectedIds.filter((other) => other !== id) : [...selectedIds, id])}
      />
    );
  });
}
