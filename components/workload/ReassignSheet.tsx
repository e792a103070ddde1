import { buildJobUpdate } from '../../domain/outbox/updates';
import type { Job } from '../../domain/types';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveMembers } from '../../store/selectors';
import { MechanicPickerSheet } from '../members/MechanicPickerSheet';
import { showToast } from '../ui/Toast';

interface ReassignSheetProps {
  job: Job;
  onClose: () => void;
}

export function ReassignSheet({ job, onClose }: ReassignSheetProps) {
  const members = useAppSelector(selectActiveMembers);
  const saveChanges = useSaveChanges();

  async function assignJob(assignedMechanicId: string | null) {
    // A closed sheet ignores a second tap.
    onClose();
    const changes = buildJobUpdate(job, { assignedMechanicId });
    if (changes.length === 0 || !(await saveChanges(changes))) return;
    const member = members.find(({ userId }) => userId === assignedMechanicId);
    showToast({ variant: 'success', message: member ? `Assigned to ${member.displayName}` : 'Job is now unassigned' });
  }

  return <MechanicPickerSheet selectedUserId={job.assignedMechanicId} onSelect={assignJob} onClose={onClose} />;
}
