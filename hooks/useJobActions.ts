import { showToast } from '../components/ui/Toast';
import { useOpenJobSheet } from '../contexts/JobSheetContext';
import { useServices } from '../contexts/ServicesContext';
import type { Destination } from '../services/types';

export function useJobActions() {
  const openJobSheet = useOpenJobSheet();
  const { links } = useServices();

  return {
    openNoteComposer: (jobId: string) => openJobSheet({ kind: 'note', jobId }),
    openStatusSheet: (jobId: string) => openJobSheet({ kind: 'status', jobId }),

    async callCustomer(phone: string) {
      // iOS reports a cancelled call prompt in the same way, so this is not shown as an error.
      if (!(await links.openDialer(phone)))
        showToast({ variant: 'info', message: 'No call was started', detail: phone });
    },

    async openDirections({ address, lat, lng }: Destination) {
      if (!(await links.openDirections({ address, lat, lng }))) {
        showToast({ variant: 'error', message: 'No maps app could be opened', detail: address });
      }
    },
  };
}
