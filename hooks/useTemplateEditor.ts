import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useServices } from '../contexts/ServicesContext';
import { createNameSchema } from '../domain/fieldSchemas';
import type { Change } from '../domain/outbox/entries';
import type { Template } from '../domain/types';
import { useConfirmation } from './useConfirmation';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useNewItemForm } from './useItemTitleForm';
import { useSaveChanges } from './useSaveChanges';
import { useScreenAction } from './useScreenAction';

const formSchema = z.object({
  name: createNameSchema('Enter a name for the template.'),
  items: z.array(z.object({ title: z.string() })).min(1, 'Add at least one item.'),
});

/** The state and commands of the form for `template`, or for a new template when it is undefined. */
export function useTemplateEditor(template: Template | undefined, onClose: () => void) {
  const { createId } = useServices();
  const [templateId] = useState(() => template?.id ?? createId());
  const saveChanges = useSaveChanges();
  const confirmAction = useConfirmation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: template?.name ?? '', items: template?.itemTitles.map((title) => ({ title })) ?? [] },
  });
  const items = useFieldArray({ control, name: 'items' });
  const newItemForm = useNewItemForm(items.fields.length, async (title) => {
    items.append({ title }, { shouldFocus: false });
    return true;
  });
  const { skipConfirmation } = useDiscardConfirmation(formState.isDirty || newItemForm.hasText);

  async function saveAndClose(change: Change) {
    if (!(await saveChanges([change]))) return;
    skipConfirmation();
    onClose();
  }

  const submitForm = handleSubmit((values) =>
    saveAndClose({
      op: 'template.save',
      payload: {
        templateId,
        name: values.name,
        itemTitles: values.items.map(({ title }) => title),
      },
    }),
  );

  const [saveTemplate, isSaving] = useScreenAction(async () => {
    // An item that is typed but not yet added is part of the template.
    if (newItemForm.hasText && !(await newItemForm.addTypedItem())) return;
    await submitForm();
  });

  const [deleteTemplate] = useScreenAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Delete this template?',
      message: 'Jobs that already have its items keep them.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) await saveAndClose({ op: 'template.delete', payload: { templateId } });
  });

  const itemsError = formState.errors.items?.root ?? formState.errors.items;
  return { control, items, itemsError, newItemForm, isSaving, saveTemplate, deleteTemplate };
}
