import { createRequiredContext } from './createRequiredContext';

export interface JobSheet {
  kind: 'status' | 'note';
  jobId: string;
}

export const [JobSheetProvider, useOpenJobSheet] = createRequiredContext<(sheet: JobSheet) => void>('JobSheetProvider');
