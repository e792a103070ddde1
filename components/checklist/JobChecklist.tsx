import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Job, ServiceItem } from '../../domain/types';
import { useChecklistActions } from '../../hooks/useChecklistActions';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useNewItemForm } from '../../hooks/useItemTitleForm';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectIsManager, selectTemplates } from '../../store/selectors';
import { TemplateChips } from '../templates/TemplateChips';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { SectionLabel } from '../ui/SectionLabel';
import { spacing } from '../ui/theme';
import { ChecklistProgress } from './ChecklistProgress';
import { ChecklistRow } from './ChecklistRow';
import { EditableItemRow } from './EditableItemRow';
import { NewItemCard } from './NewItemCard';
import { RenameItemSheet } from './RenameItemSheet';

function AddItemsFooter({ job }: { job: Job }) {
  const { addItems, addTemplate } = useChecklistActions(job);
  const hasTemplates = useAppSelector(selectTemplates).length > 0;
  const form = useNewItemForm(job.serviceItems.length, (title) => addItems([title]));
  useDiscardConfirmation(form.hasText);

  return (
    <>
      <NewItemCard form={form} />
      {hasTemplates && (
        <View style={styles.templates}>
          <SectionLabel title="Add a template" />
          <TemplateChips onSelect={addTemplate} />
        </View>
      )}
    </>
  );
}

interface JobChecklistProps {
  job: Job;
  /** Replaces the checkboxes with controls that rename, reorder and delete. */
  isEditing: boolean;
}

export function JobChecklist({ job, isEditing }: JobChecklistProps) {
  const today = useToday();
  const isManager = useAppSelector(selectIsManager);
  const { renameItem, moveItem, deleteItem } = useChecklistActions(job);
  const [renamedItem, setRenamedItem] = useState<ServiceItem>();
  const items = job.serviceItems;

  function renderRow(item: ServiceItem, index: number) {
    if (!isEditing) return <ChecklistRow jobId={job.id} item={item} today={today} />;
    return (
      <EditableItemRow
        title={item.title}
        index={index}
        itemCount={items.length}
        onRename={() => setRenamedItem(item)}
        onMove={(targetIndex) => moveItem(item.id, targetIndex)}
        onDelete={() => deleteItem(item)}
      />
    );
  }

  return (
    <>
      <CardList
        items={items}
        renderRow={renderRow}
        header={
          items.length > 0 ? (
            <ChecklistProgress title={isEditing ? 'Tap an item to rename' : 'Service items'} items={items} />
          ) : undefined
        }
        footer={isManager ? <AddItemsFooter job={job} /> : undefined}
        emptyState={
          <EmptyState
            icon="checkbox-outline"
            title="No service items yet"
            message={
              isManager
                ? 'List the work, so that the team can tick it off.'
                : 'Ask a manager to list the work for this job.'
            }
            isCompact={isManager}
          />
        }
      />
      {isEditing && renamedItem && (
        <RenameItemSheet
          currentTitle={renamedItem.title}
          onRename={(title) => renameItem(renamedItem.id, title)}
          onClose={() => setRenamedItem(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  templates: { gap: spacing.sm },
});
