import { useNavigation } from '@react-navigation/native';

import type { Job } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectIsManager } from '../../store/selectors';
import { ChecklistProgress } from '../checklist/ChecklistProgress';
import { ChecklistRow } from '../checklist/ChecklistRow';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { SectionText } from './SectionText';

/** The Checklist screen shows the rest in a virtualized list. */
const MAX_ROW_COUNT = 15;

interface ChecklistSectionProps {
  job: Job;
}

export function ChecklistSection({ job }: ChecklistSectionProps) {
  const { navigate } = useNavigation();
  const today = useToday();
  const isManager = useAppSelector(selectIsManager);
  const items = job.serviceItems;
  const isTruncated = items.length > MAX_ROW_COUNT;

  return (
    <>
      <ChecklistProgress title="Checklist" items={items} />
      <ListGroup>
        {items.length === 0 && <SectionText emptyMessage="No service items yet." />}
        {items.slice(0, MAX_ROW_COUNT).map((item) => (
          <ChecklistRow key={item.id} jobId={job.id} item={item} today={today} />
        ))}
        {(isTruncated || isManager) && (
          <Button
            label={isTruncated ? `Show all ${items.length} items` : 'Add or change items'}
            icon="list"
            variant="plain"
            size="small"
            onPress={() => navigate('Checklist', { jobId: job.id })}
          />
        )}
      </ListGroup>
    </>
  );
}
