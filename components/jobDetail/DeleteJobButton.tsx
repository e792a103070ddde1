import { StyleSheet } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { Button } from '../ui/Button';
import { spacing } from '../ui/theme';
import { showToast } from '../ui/Toast';

interface DeleteJobButtonProps {
  jobId: string;
  onDeleted: () => void;
}

export function DeleteJobButton({ jobId, onDeleted }: DeleteJobButtonProps) {
  const confirmAction = useConfirmation();
  const saveChanges = useSaveChanges();

  const [deleteJob] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Delete this job?',
      message: 'Its notes, checklist and photos are deleted too, for everyone. This cannot be undone.',
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    const entries = await saveChanges([{ op: 'job.delete', payload: { jobId } }]);
    if (!entries) return;
    showToast({ variant: 'success', message: 'Job deleted', detail: entries[0]?.subject });
    onDeleted();
  });

  return <Button label="Delete job" icon="trash-outline" variant="danger" onPress={deleteJob} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
