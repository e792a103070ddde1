import { STATUS_LABELS } from '../../domain/status';
import type { JobStatus } from '../../domain/types';
import { Pill } from './Pill';
import { STATUS_APPEARANCE } from './theme';

interface StatusPillProps {
  status: JobStatus;
}

export function StatusPill({ status }: StatusPillProps) {
  return <Pill label={STATUS_LABELS[status]} {...STATUS_APPEARANCE[status]} />;
}
