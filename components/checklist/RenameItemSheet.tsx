import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { DISCARD_DIALOG } from '../../hooks/useDiscardConfirmation';
import { useItemTitleForm } from '../../hooks/useItemTitleForm';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import { useSheetAutoFocus } from '../ui/useSheetAutoFocus';
import { CopyTitleNotice } from './CopyTitleNotice';

interface RenameItemSheetProps {
  currentTitle: string;
  /** Set when the item cannot be renamed. */
  disabledReason?: string;
  /** The sheet stays open when this resolves to false. */
  onRename: (title: string) => Promise<boolean>;
  onClose: () => void;
}

interface RenameItemFormProps extends RenameItemSheetProps {
  onDirtyChange: (isDirty: boolean) => void;
}

function RenameItemForm({ currentTitle, disabledReason, onRename, onClose, onDirtyChange }: RenameItemFormProps) {
  const { control, formState, handleSubmit, setFocus } = useItemTitleForm(currentTitle);
  const [submitForm, isSaving] = useAsyncAction(
    handleSubmit(async ({ title }) => {
      if (title === currentTitle || (await onRename(title))) onClose();
    }),
  );
  useSheetAutoFocus(setFocus, 'title');
  useEffect(() => onDirtyChange(formState.isDirty), [onDirtyChange, formState.isDirty]);

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Item name"
        enterKeyHint="done"
        onSubmitEditing={disabledReason ? undefined : submitForm}
      />
      {disabledReason ? (
        <CopyTitleNotice control={control} disabledReason={disabledReason} />
      ) : (
        <Button label="Rename" isLoading={isSaving} onPress={submitForm} />
      )}
    </>
  );
}

export function RenameItemSheet(props: RenameItemSheetProps) {
  const { dialogs } = useServices();
  const [isDirty, setIsDirty] = useState(false);
  const [confirmClose] = useAsyncAction(async () => {
    if (!isDirty || (await dialogs.showDialog(DISCARD_DIALOG))) props.onClose();
  });

  return (
    <Sheet title="Rename item" isDismissible={false} onClose={confirmClose}>
      <RenameItemForm {...props} onDirtyChange={setIsDirty} />
    </Sheet>
  );
}
