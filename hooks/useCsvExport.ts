import { format } from 'date-fns';
import { useEffect, useRef } from 'react';

import { showToast } from '../components/ui/Toast';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { useAsyncAction } from './useAsyncAction';
import { useOrganization } from './useOrganization';

export type ExportKind = 'customers' | 'jobs';

export function useCsvExport(kind: ExportKind) {
  const { clock, sharing } = useServices();
  const { credentials, http } = useSession();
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
    } catch {
      if (signal.aborted) return;
      showToast({
        variant: 'error',
        message: 'The export did not finish',
        detail: 'Check your signal and free space, then try again.',
      });
    }
  });

  return { exportCsv, isExporting };
}
