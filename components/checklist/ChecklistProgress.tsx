import { listDoneItems } from '../../domain/checklist';
import type { ServiceItem } from '../../domain/types';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionLabel } from '../ui/SectionLabel';

interface ChecklistProgressProps {
  title: string;
  items: readonly ServiceItem[];
}

/** The section label of a checklist, with how many of its items are done. */
export function ChecklistProgress({ title, items }: ChecklistProgressProps) {
  if (items.length === 0) return <SectionLabel title={title} />;
  const doneCount = listDoneItems(items).length;
  return (
    <SectionLabel title={title} detail={`${doneCount} of ${items.length}`}>
      <ProgressBar
        label="Items done"
        fraction={doneCount / items.length}
        width={72}
        color={doneCount === items.length ? 'success' : 'primary'}
      />
    </SectionLabel>
  );
}
