import { useNavigation } from '@react-navigation/native';

import type { Job } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsManager } from '../../store/selectors';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { SectionText } from './SectionText';

interface ReportSectionProps {
  job: Job;
}

export function ReportSection({ job }: ReportSectionProps) {
  const { navigate } = useNavigation();
  const isManager = useAppSelector(selectIsManager);
  return (
    <>
      <SectionLabel title="Report" />
      <ListGroup>
        <SectionText
          text={job.report}
          emptyMessage={isManager ? 'No report yet.' : 'No report yet. A manager writes it.'}
        />
        {isManager && (
          <Button
            label={job.report ? 'Update report' : 'Write report'}
            icon="document-text-outline"
            variant="plain"
            size="small"
            onPress={() => navigate('ReportEditor', { jobId: job.id })}
          />
        )}
      </ListGroup>
    </>
  );
}
