import { StyleSheet } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { NewItemForm } from '../../hooks/useItemTitleForm';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { FormTextField } from '../ui/FormTextField';
import { spacing } from '../ui/theme';
import { CopyTitleNotice } from './CopyTitleNotice';

interface NewItemCardProps {
  form: NewItemForm;
  /** An error of the whole list, such as having no items. */
  listError?: string;
  /** Set when the item cannot be added. */
  disabledReason?: string;
}

export function NewItemCard({ form, listError, disabledReason }: NewItemCardProps) {
  const [addTypedItem] = useAsyncAction(form.addTypedItem);
  return (
    <Card style={styles.card}>
      <FormTextField
        control={form.control}
        name="title"
        label="New item"
        placeholder="What needs doing?"
        hint={form.limitMessage}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={disabledReason ? undefined : addTypedItem}
      />
      <FieldError message={listError} />
      {disabledReason ? (
        <CopyTitleNotice control={form.control} disabledReason={disabledReason} />
      ) : (
        <Button label="Add item" icon="add" variant="tinted" size="small" onPress={addTypedItem} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
