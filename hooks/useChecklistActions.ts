import { showToast } from '../components/ui/Toast';
import { useServices } from '../contexts/ServicesContext';
import { getItemLimitMessage, listMissingTitles } from '../domain/checklist';
import { formatCount } from '../domain/text';
import type { ServiceItem, Template } from '../domain/types';
import { useAsyncAction } from './useAsyncAction';
import { useConfirmation } from './useConfirmation';
import { useSaveChanges } from './useSaveChanges';

/** A manager's changes to the checklist of a job. `addItems` and `renameItem` resolve to false when nothing was saved. */
export function useChecklistActions(jobId: string, serviceItems: readonly ServiceItem[]) {
  const { createId } = useServices();
  const saveChanges = useSaveChanges();
  const confirmAction = useConfirmation();

  async function addItems(titles: string[]): Promise<boolean> {
    const entries = await saveChanges(
      titles.map((title) => ({ op: 'serviceItem.create', payload: { jobId, serviceItemId: createId(), title } })),
    );
    return entries !== null;
  }

  async function renameItem(serviceItemId: string, title: string): Promise<boolean> {
    return (await saveChanges([{ op: 'serviceItem.rename', payload: { jobId, serviceItemId, title } }])) !== null;
  }

  const [moveItem] = useAsyncAction((serviceItemId: string, position: number) =>
    saveChanges([{ op: 'serviceItem.reorder', payload: { jobId, serviceItemId, position } }]),
  );

  const [deleteItem] = useAsyncAction(async ({ id: serviceItemId, title }: ServiceItem) => {
    const isConfirmed = await confirmAction({
      title: 'Delete this item?',
      message: `“${title}” is removed from the checklist for everyone.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) await saveChanges([{ op: 'serviceItem.delete', payload: { jobId, serviceItemId } }]);
  });

  const [addTemplate] = useAsyncAction(async (template: Template) => {
    const titles = listMissingTitles(template, serviceItems);
    const limitMessage = getItemLimitMessage(serviceItems.length, titles.length);
    if (titles.length === 0) {
      showToast({ variant: 'info', message: 'These items are already on the checklist', detail: template.name });
    } else if (limitMessage) {
      showToast({ variant: 'error', message: 'This template does not fit', detail: limitMessage });
    } else if (await addItems(titles)) {
      showToast({ variant: 'success', message: `${formatCount(titles.length, 'item')} added`, detail: template.name });
    }
  });

  return { addItems, addTemplate, renameItem, moveItem, deleteItem };
}
