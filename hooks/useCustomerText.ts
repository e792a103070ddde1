import { useEffect, useState } from 'react';

import { showToast } from '../components/ui/Toast';
import { useServices } from '../contexts/ServicesContext';
import { formatSentTextNote } from '../domain/customerTexts';
import type { DialogRequest } from '../services/types';
import { useSaveChanges } from './useSaveChanges';

const SENT_DIALOG: DialogRequest<true> = {
  title: 'Did you send the text?',
  message: 'If you did, it is added to this job’s customer communication.',
  buttons: [{ label: 'Yes, I sent it', value: true }],
  cancelLabel: 'Not sent',
};

export function useCustomerText() {
  const { createId, dialogs, messaging } = useServices();
  const saveChanges = useSaveChanges();
  const [canSendTexts, setCanSendTexts] = useState(true);

  useEffect(() => {
    void messaging.canSendTexts().then(setCanSendTexts);
  }, [messaging]);

  /** Resolves to true when the system reports the text sent, or the user confirms that. */
  async function sendText(phone: string, body: string): Promise<boolean> {
    const result = await messaging.composeText(phone, body);
    if (result === 'unknown') return (await dialogs.showDialog(SENT_DIALOG)) === true;
    if (result === 'failed') {
      showToast({
        variant: 'error',
        message: 'The text was not sent',
        detail: 'Check the phone number and your messaging app, then try again.',
      });
    }
    return result === 'sent';
  }

  /** Resolves to false when the note was not saved. */
  async function logText(jobId: string, body: string): Promise<boolean> {
    const payload = { jobId, noteId: createId(), kind: 'customer', body: formatSentTextNote(body) } as const;
    return (await saveChanges([{ op: 'note.create', payload }])) !== null;
  }

  return { canSendTexts, sendText, logText };
}
