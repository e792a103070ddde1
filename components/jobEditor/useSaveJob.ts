import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { buildJobChanges } from '../../domain/booking/jobChanges';
import { describeBooking, type JobFormValues } from '../../domain/booking/jobForm';
import type { Job } from '../../domain/types';
import type { SaveHandler } from '../../hooks/useEditorSubmit';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { selectWorkspace } from '../../store/selectors';
import { showToast } from '../ui/Toast';

const BOOKED_TOAST_DURATION_MS = 6000;

export function useSaveJob(baseJob: Job | undefined): SaveHandler<JobFormValues> {
  const navigation = useNavigation();
  const { clock, createId } = useServices();
  const { store } = useSession();
  const saveChanges = useSaveChanges();

  return async (values, location) => {
    // Read now, since a sync can delete the job or its customer while the user confirms the pin.
    const workspace = selectWorkspace(store.getState());
    if (!workspace) return false;
    const { jobId, changes } = buildJobChanges({ values, location, baseJob, workspace, createId });
    if (changes.length === 0) return true;
    if (!(await saveChanges(changes))) return false;

    if (jobId !== baseJob?.id) {
      showToast({
        variant: 'success',
        message: 'Job booked',
        detail: describeBooking(values, clock.getTime()),
        action: { label: 'View', onPress: () => navigation.navigate('JobDetail', { jobId }) },
        durationMs: BOOKED_TOAST_DURATION_MS,
      });
    }
    return true;
  };
}
