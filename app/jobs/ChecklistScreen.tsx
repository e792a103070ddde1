import { useState } from 'react';

import { JobChecklist } from '../../components/checklist/JobChecklist';
import { JobHeader } from '../../components/jobDetail/JobHeader';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector, useJob } from '../../hooks/useStore';
import { selectIsManager } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';
import { MissingJobScreen } from './MissingJobScreen';

export function ChecklistScreen({ navigation, route }: StackScreenProps<'Checklist'>) {
  const { jobId } = route.params;
  const job = useJob(jobId);
  const isManager = useAppSelector(selectIsManager);
  const [isEditing, setIsEditing] = useState(false);
  if (!job) return <MissingJobScreen jobId={jobId} />;

  const actions = (
    <>
      <SyncIndicator isCompact onPress={() => navigation.navigate('SyncStatus')} />
      {isManager && (
        <IconButton
          icon={isEditing ? 'checkmark' : 'pencil'}
          label={isEditing ? 'Finish editing' : 'Edit items'}
          variant={isEditing ? 'headerPrimary' : 'header'}
          disabled={!isEditing && job.serviceItems.length === 0}
          onPress={() => setIsEditing(!isEditing)}
        />
      )}
    </>
  );

  return (
    <Screen header={<JobHeader job={job} title="Checklist" actions={actions} />}>
      <JobChecklist job={job} isEditing={isManager && isEditing} />
    </Screen>
  );
}
