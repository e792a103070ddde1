import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Job, ServiceItem } from '../../domain/types';
import { useChecklistActions } from '../../hooks/useChecklistActions';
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

interface JobChecklistProps {
  job: Job;
  /** Replaces the checkboxes with controls that rename, reorder and delete. */
  isEditing: boolean;
  newItemCard: ReactNode;
  onRename: (item: ServiceItem) => void;
}

export function JobChecklist({ job, isEditing, newItemCard, onRename }: JobChecklistProps) {
  const today = useToday();
  const isManager = useAppSelector(selectIsManager);
  const hasTemplates = useAppSelector(selectTemplates).length > 0;
  const items = job.serviceItems;
  const { addTemplate, moveItem, deleteItem } = useChecklistActions(job.id, items);

  function renderRow(item: ServiceItem, index: number) {
    if (!isEditing) return <ChecklistRow jobId={job.id} item={item} today={today} />;
    return (
      <EditableItemRow
        title={item.title}
        index={index}
        itemCount={items.length}
        onRename={() => onRename(item)}
        onMove={(targetIndex) => moveItem(item.id, targetIndex)}
        onDelete={() => deleteItem(item)}
      />
    );
  }

  const footer = (
    <>
      {newItemCard}
      {isManager && hasTemplates && (
        <View style={styles.templates}>
          <SectionLabel title="Add a template" />
          <TemplateChips onSelect={addTemplate} />
        </View>
      )}
    </>
  );

  return (
    <CardList
      items={items}
      renderRow={renderRow}
      header={
        items.length > 0 ? (
          <ChecklistProgress title={isEditing ? 'Tap an item to rename' : 'Service items'} items={items} />
        ) : undefined
      }
      footer={footer}
      emptyState={
        <EmptyState
          icon="checkbox"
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
  );
}

const styles = StyleSheet.create({
  templates: { gap: spacing.sm },
});
