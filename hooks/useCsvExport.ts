import { format } from 'date-fns';
import { useEffect, useRef } from 'react';

import { showToast } from '../components/ui/Toast';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { getErrorMessage } from '../domain/errorMessages';
import { DownloadError } from '../services/sharing';
import { useAsyncAction } from './useAsyncAction';
import { useOrganization } from './useOrganization';

export type ExportKind = 'customers' | 'jobs';

function getExportErrorMessage(error: unknown, isConnected: boolean): string {
  if (!(error instanceof DownloadError)) return 'This phone could not open its share sheet. Try again.';
  if (error.status === 403) return getErrorMessage('MANAGER_REQUIRED');
  if (error.status === 429) return getErrorMessage('RATE_LIMITED');
  if (error.status !== null) return getErrorMessage('INTERNAL_ERROR');
  if (!isConnected) return 'You are offline. Try again when your signal returns.';
  return 'The download stopped. Check your signal and free space.';
}

export function useCsvExport(kind: ExportKind) {
  const { clock, sharing } = useServices();
  const { credentials, http, store } = useSession();
  const orgId = useOrganization().id;
  const controllerRef = useRef<AbortController>(null);

  // A download must not open the share sheet over another screen, or finish after sign-out.
  useEffect(() => () => controllerRef.current?.abort(), []);

  const [exportCsv, isExporting] = useAsyncAction(async () => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    try {
      await sharing.shareCsvDownload({
        url: http.getUri({ url: `/orgs/${orgId}/${kind}/export`, params: kind === 'jobs' ? { timeZone } : undefined }),
        headers: { Authorization: `Bearer ${credentials.token}` },
        fileName: `${kind}-${format(clock.getTime(), 'yyyy-MM-dd')}.csv`,
        signal,
      });
    } catch (error) {
      if (signal.aborted) return;
      showToast({
        variant: 'error',
        message: 'The export did not finish',
        detail: getExportErrorMessage(error, store.getState().connection.isConnected),
      });
    }
  });

  return { exportCsv, isExporting };
}
