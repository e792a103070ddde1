import { useServices } from '../contexts/ServicesContext';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

/** Returns a function that shows a dialog with one action and Cancel, and resolves to true for the action. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { dialogs } = useServices();
  return async ({ title, message, confirmLabel: label, isDestructive = true }) =>
    (await dialogs.showDialog({ title, message, buttons: [{ label, value: true, isDestructive }] })) === true;
}
