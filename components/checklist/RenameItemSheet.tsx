import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useItemTitleForm } from '../../hooks/useItemTitleForm';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

interface RenameItemSheetProps {
  currentTitle: string;
  /** The sheet stays open when this resolves to false. */
  onRename: (title: string) => Promise<boolean>;
  onClose: () => void;
}

function RenameItemForm({ currentTitle, onRename, onClose }: RenameItemSheetProps) {
  const { control, handleSubmit } = useItemTitleForm(currentTitle);
  const [submitForm, isSaving] = useAsyncAction(
    handleSubmit(async ({ title }) => {
      if (title === currentTitle || (await onRename(title))) onClose();
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Item name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label="Rename" isLoading={isSaving} onPress={submitForm} />
    </>
  );
}

export function RenameItemSheet(props: RenameItemSheetProps) {
  return (
    <Sheet title="Rename item" onClose={props.onClose}>
      <RenameItemForm {...props} />
    </Sheet>
  );
}
