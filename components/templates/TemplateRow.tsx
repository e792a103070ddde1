import { formatCount } from '../../domain/text';
import type { Template } from '../../domain/types';
import { PendingIcon } from '../sync/PendingIcon';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface TemplateRowProps {
  template: Template;
  onPress: () => void;
}

export function TemplateRow({ template, onPress }: TemplateRowProps) {
  return (
    <ListRow
      icon="albums"
      iconColor="accent"
      title={template.name}
      subtitle={formatCount(template.itemTitles.length, 'item')}
      trailing={
        <>
          <PendingIcon entityId={template.id} />
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </>
      }
      onPress={onPress}
    />
  );
}
