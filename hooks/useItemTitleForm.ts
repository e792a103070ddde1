import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { getItemLimitMessage } from '../domain/checklist';
import { createNameSchema } from '../domain/fieldSchemas';

const formSchema = z.object({ title: createNameSchema('Enter what needs doing.') });

export function useItemTitleForm(title: string) {
  return useForm({ resolver: zodResolver(formSchema), defaultValues: { title } });
}

/** The form that adds one item to a list of `itemCount`. It keeps its text when `onAdd` resolves to false. */
export function useNewItemForm(itemCount: number, onAdd: (title: string) => Promise<boolean>) {
  const { control, handleSubmit, resetField, setError } = useItemTitleForm('');
  const hasText = useWatch({ control, name: 'title', compute: (title) => title.trim() !== '' });
  const limitMessage = getItemLimitMessage(itemCount, 1);

  /** Resolves to true when the item was added. */
  async function addTypedItem(): Promise<boolean> {
    let isAdded = false;
    await handleSubmit(async ({ title }) => {
      if (limitMessage) setError('title', { message: limitMessage }, { shouldFocus: true });
      else isAdded = await onAdd(title);
    })();
    if (isAdded) resetField('title');
    return isAdded;
  }

  return { control, hasText, limitMessage, addTypedItem };
}

export type NewItemForm = ReturnType<typeof useNewItemForm>;
