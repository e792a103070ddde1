import { useState } from 'react';

import { EditableItemRow } from '../../components/checklist/EditableItemRow';
import { NewItemCard } from '../../components/checklist/NewItemCard';
import { RenameItemSheet } from '../../components/checklist/RenameItemSheet';
import { DemotionBanner } from '../../components/members/DemotionBanner';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CardList } from '../../components/ui/CardList';
import { FormTextField } from '../../components/ui/FormTextField';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { formatCount } from '../../domain/text';
import { useAppSelector } from '../../hooks/useStore';
import { useTemplateEditor } from '../../hooks/useTemplateEditor';
import { selectIsManager, selectTemplates } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';

export function TemplateEditorScreen({ navigation, route }: StackScreenProps<'TemplateEditor'>) {
  const { templateId } = route.params;
  const template = useAppSelector(selectTemplates).find(({ id }) => id === templateId);
  const isManager = useAppSelector(selectIsManager);
  const { control, items, itemsError, newItemForm, isSaving, saveTemplate, deleteTemplate } = useTemplateEditor(
    template,
    navigation.goBack,
  );
  const [renamedItem, setRenamedItem] = useState<{ index: number; title: string }>();
  const itemCount = items.fields.length;

  const listHeader = (
    <>
      <DemotionBanner />
      {templateId !== undefined && !template && (
        <Banner variant="warning" message="This template was deleted. Saving creates it again." />
      )}
      <Card>
        <FormTextField control={control} name="name" label="Template name" placeholder="For example, Full service" />
      </Card>
      {itemCount > 0 && <SectionLabel title="Tap an item to rename" detail={formatCount(itemCount, 'item')} />}
    </>
  );

  const deleteButton = isManager && template && (
    <IconButton icon="trash-outline" label="Delete template" variant="header" onPress={deleteTemplate} />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={templateId ? 'Edit template' : 'New template'}
          onBack={navigation.goBack}
          actions={deleteButton}
        />
      }
      actionBar={<Button label="Save template" disabled={!isManager} isLoading={isSaving} onPress={saveTemplate} />}
    >
      <CardList
        items={items.fields}
        header={listHeader}
        footer={<NewItemCard form={newItemForm} listError={itemsError?.message} />}
        renderRow={({ title }, index) => (
          <EditableItemRow
            title={title}
            index={index}
            itemCount={itemCount}
            onRename={() => setRenamedItem({ index, title })}
            onMove={(targetIndex) => items.move(index, targetIndex)}
            onDelete={() => items.remove(index)}
          />
        )}
      />
      {renamedItem && (
        <RenameItemSheet
          currentTitle={renamedItem.title}
          onRename={async (title) => {
            items.update(renamedItem.index, { title });
            return true;
          }}
          onClose={() => setRenamedItem(undefined)}
        />
      )}
    </Screen>
  );
}
