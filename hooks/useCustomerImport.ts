import { useState } from 'react';

import { showToast } from '../components/ui/Toast';
import { LIMITS } from '../constants/rules.generated';
import { useServices } from '../contexts/ServicesContext';
import { getImportErrorMessage } from '../domain/customerImport';
import type { PickedDocument } from '../services/documents';
import { useImportCustomersMutation } from '../store/endpoints/customerImport';
import type { ColumnMapping, CustomerImportReport } from '../types/api.generated';
import { useAsyncAction } from './useAsyncAction';
import { useOrganization } from './useOrganization';

type ImportState =
  | { step: 'choose'; errorMessage?: string }
  | { step: 'reading' }
  | { step: 'review' | 'done'; document: PickedDocument; report: CustomerImportReport };

export function useCustomerImport() {
  const { documents } = useServices();
  const orgId = useOrganization().id;
  const [importCustomers, { isLoading, originalArgs }] = useImportCustomersMutation();
  const [state, setState] = useState<ImportState>({ step: 'choose' });

  async function readDocument(document: PickedDocument): Promise<ImportState> {
    if ((document.byteCount ?? 0) > LIMITS.MAX_IMPORT_BYTES) {
      return { step: 'choose', errorMessage: getImportErrorMessage({ code: 'PAYLOAD_TOO_LARGE' }) };
    }
    const { data: report, error } = await importCustomers({ orgId, file: document.uploadPart, dryRun: true });
    return error
      ? { step: 'choose', errorMessage: getImportErrorMessage(error) }
      : { step: 'review', document, report };
  }

  const [chooseFile] = useAsyncAction(async () => {
    try {
      const document = await documents.pickCsvFile();
      if (!document) return;
      setState({ step: 'reading' });
      setState(await readDocument(document));
    } catch {
      setState({
        step: 'choose',
        errorMessage: 'That file could not be opened. Save it to this phone, then try again.',
      });
    }
  });

  /** A failure keeps the review. Repeating an import whose response was lost adds nobody twice. */
  const [submitMapping] = useAsyncAction(async (mapping: ColumnMapping, { dryRun }: { dryRun: boolean }) => {
    if (state.step !== 'review') return;
    const { document } = state;
    const { data: report, error } = await importCustomers({ orgId, file: document.uploadPart, mapping, dryRun });
    if (error) showToast({ variant: 'error', message: getImportErrorMessage(error) });
    else setState({ step: dryRun ? 'review' : 'done', document, report });
  });

  return { state, chooseFile, submitMapping, pendingRequest: isLoading ? originalArgs : undefined };
}
