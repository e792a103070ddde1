import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getNextStatuses, isFinishedStatus, STATUS_LABELS } from '../../domain/status';
import type { Job, JobStatus } from '../../domain/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useChangeStatus } from '../../hooks/useChangeStatus';
import { useAppSelector, useJob } from '../../hooks/useStore';
import { selectIsJobDeleted, selectRole } from '../../store/selectors';
import { Banner } from '../ui/Banner';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';
import { spacing, STATUS_APPEARANCE } from '../ui/theme';
import { JobSheetSubtitle } from './JobSheetSubtitle';

const STATUS_DESCRIPTIONS: Partial<Record<JobStatus, string>> = {
  collected: 'The workshop has the bike',
  in_progress: 'Work is under way',
  awaiting_parts: 'Paused until parts arrive',
  ready: 'Work is finished',
  delivered: 'Back with the customer',
  cancelled: 'Moves the job to History',
};

interface StatusOptionsProps {
  currentStatus: JobStatus;
  onSelect: (status: JobStatus) => void;
}

function StatusOptions({ currentStatus, onSelect }: StatusOptionsProps) {
  const statuses = getNextStatuses(currentStatus, useAppSelector(selectRole));
  if (statuses.length === 0)
    return <Banner variant="info" message="This job is finished. Only a manager can reopen it." />;

  return statuses.map((status) => (
    <OptionRow
      key={status}
      title={STATUS_LABELS[status]}
      description={isFinishedStatus(currentStatus) ? 'Reopens the job' : STATUS_DESCRIPTIONS[status]}
      {...STATUS_APPEARANCE[status]}
      onPress={() => onSelect(status)}
      style={status === 'cancelled' && styles.cancelledOption}
    />
  ));
}

function MissingJobBanner({ jobId }: { jobId: string }) {
  const isDeleted = useAppSelector((state) => selectIsJobDeleted(state, jobId));
  const reason = isDeleted ? 'This job was deleted' : 'This job is no longer on this phone';
  return <Banner variant="warning" message={`${reason}, so its status cannot change.`} />;
}

interface StatusSheetProps {
  jobId: string;
  onClose: () => void;
}

export function StatusSheet({ jobId, onClose }: StatusSheetProps) {
  const changeStatus = useChangeStatus();
  const storedJob = useJob(jobId);
  // The sheet keeps showing the job as it was when pressed, so that its options do not change while it closes.
  const [pressedJob, setPressedJob] = useState<Job>();
  const job = pressedJob ?? storedJob;

  const [saveStatus] = useAsyncAction(async (currentJob: Job, status: JobStatus) => {
    setPressedJob(currentJob);
    if (await changeStatus(currentJob, status)) onClose();
    else setPressedJob(undefined);
  });

  return (
    <Sheet title="Change status" subtitle={job && <JobSheetSubtitle job={job} />} onClose={onClose}>
      {job ? (
        <StatusOptions currentStatus={job.status} onSelect={(status) => saveStatus(job, status)} />
      ) : (
        <MissingJobBanner jobId={jobId} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cancelledOption: { marginTop: spacing.sm },
});
