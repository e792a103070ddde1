import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';

import { type JobSheet, JobSheetProvider } from '../../contexts/JobSheetContext';
import { NoteComposer } from './NoteComposer';
import { StatusSheet } from './StatusSheet';

interface JobSheetHostProps {
  children: ReactNode;
}

/**
 * Provides the portal of every Sheet, and owns the Status Sheet and the Note Composer, so that they stay open when the
 * card or screen that opened them unmounts.
 */
export function JobSheetHost({ children }: JobSheetHostProps) {
  const [sheet, setSheet] = useState<JobSheet | null>(null);
  const closeSheet = () => setSheet((openSheet) => (openSheet === sheet ? null : openSheet));

  return (
    <JobSheetProvider value={setSheet}>
      <BottomSheetModalProvider>
        {children}
        {sheet?.kind === 'status' && <StatusSheet key={sheet.jobId} jobId={sheet.jobId} onClose={closeSheet} />}
        {sheet?.kind === 'note' && <NoteComposer key={sheet.jobId} jobId={sheet.jobId} onClose={closeSheet} />}
      </BottomSheetModalProvider>
    </JobSheetProvider>
  );
}
