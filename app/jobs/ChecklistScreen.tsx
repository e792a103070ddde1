import { useState } from 'react';

import { JobChecklist } from '../../components/checklist/JobChecklist';
import { NewItemCard } from '../../components/checklist/NewItemCard';
import { RenameItemSheet } from '../../components/checklist/RenameItemSheet';
import { JobHeader } from '../../components/jobDetail/JobHeader';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import type { ServiceItem } from '../../domain/types';
import { useChecklistActions } from '../../hooks/useChecklistActions';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useNewItemForm } from '../../hooks/useItemTitleForm';
import { useAppSelector, useJob } from '../../hooks/useStore';
import { selectIsManager } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';
import { MissingJobScreen } from './MissingJobScreen';

function getDisabledReason(hasJob: boolean, isManager: boolean): string | undefined {
  if (!hasJob) return 'This job is no longer on this phone.';
  return isManager ? undefined : 'You are no longer a manager.';
}

/** Owns both forms, so that their text outlasts a demotion or the deletion of the job. */
export function ChecklistScreen({ navigation, route }: StackScreenProps<'Checklist'>) {
  const { jobId } = route.params;
  const job = useJob(jobId);
  const isManager = useAppSelector(selectIsManager);
  const [isEditing, setIsEditing] = useState(false);
  const [renamedItem, setRenamedItem] = useState<ServiceItem>();
  const items = job?.serviceItems ?? [];
  const { addItems, renameItem } = useChecklistActions(jobId, items);
  const newItemForm = useNewItemForm(items.length, (title) => addItems([title]));
  useDiscardConfirmation(newItemForm.hasText);

  const disabledReason = getDisabledReason(job !== undefined, isManager);
  const newItemCard = (!disabledReason || newItemForm.hasText) && (
    <NewItemCard form={newItemForm} disabledReason={disabledReason} />
  );

  const actions = (
    <>
      <SyncIndicator isCompact onPress={() => navigation.navigate('SyncStatus')} />
      {isManager && (
        <IconButton
          icon={isEditing ? 'checkmark' : 'pencil'}
          label={isEditing ? 'Finish editing' : 'Edit items'}
          variant={isEditing ? 'headerPrimary' : 'header'}
          disabled={!isEditing && items.length === 0}
          onPress={() => setIsEditing(!isEditing)}
        />
      )}
    </>
  );

  return (
    <>
      {job ? (
        <Screen header={<JobHeader job={job} title="Checklist" actions={actions} />}>
          <JobChecklist
            job={job}
            isEditing={isManager && isEditing}
            newItemCard={newItemCard}
            onRename={setRenamedItem}
          />
        </Screen>
      ) : (
        <MissingJobScreen jobId={jobId}>{newItemCard}</MissingJobScreen>
      )}
      {renamedItem && (
        <RenameItemSheet
          currentTitle={renamedItem.title}
          disabledReason={disabledReason}
          onRename={(title) => renameItem(renamedItem.id, title)}
          onClose={() => setRenamedItem(undefined)}
        />
      )}
    </>
  );
}
