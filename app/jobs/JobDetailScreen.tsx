import { ChecklistSection } from '../../components/jobDetail/ChecklistSection';
import { CustomerCard } from '../../components/jobDetail/CustomerCard';
import { DeleteJobButton } from '../../components/jobDetail/DeleteJobButton';
import { JobActionBar } from '../../components/jobDetail/JobActionBar';
import { NotesSection } from '../../components/jobDetail/NotesSection';
import { ProgressSteps } from '../../components/jobDetail/ProgressSteps';
import { ReportSection } from '../../components/jobDetail/ReportSection';
import { SectionText } from '../../components/jobDetail/SectionText';
import { TimelineSection } from '../../components/jobDetail/TimelineSection';
import { CustomerJobList } from '../../components/jobs/CustomerJobList';
import { MediaGallery } from '../../components/media/MediaGallery';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { formatJobNumber } from '../../domain/outbox/subject';
import { useAppSelector, useJob } from '../../hooks/useStore';
import { selectIsManager } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';
import { MissingJobScreen } from './MissingJobScreen';

export function JobDetailScreen({ navigation, route }: StackScreenProps<'JobDetail'>) {
  const { jobId } = route.params;
  const job = useJob(jobId);
  const isManager = useAppSelector(selectIsManager);
  if (!job) return <MissingJobScreen jobId={jobId} />;

  const header = (
    <ScreenHeader
      eyebrow={job.number === null ? 'New job' : `Job ${formatJobNumber(job.number)}`}
      title={job.bike || 'Bike repair'}
      onBack={navigation.goBack}
      actions={
        <>
          <SyncIndicator isCompact onPress={() => navigation.navigate('SyncStatus')} />
          {isManager && (
            <IconButton
              icon="pencil"
              label="Edit job"
              variant="header"
              onPress={() => navigation.navigate('JobEditor', { jobId })}
            />
          )}
        </>
      }
    />
  );

  return (
    <ScrollScreen header={header} actionBar={<JobActionBar job={job} />}>
      <CustomerCard job={job} />
      <ProgressSteps job={job} />
      <SectionLabel title="Requirements" />
      <ListGroup>
        <SectionText text={job.requirements} emptyMessage="No requirements were given." />
      </ListGroup>
      <ChecklistSection job={job} />
      <ReportSection job={job} />
      <MediaGallery job={job} />
      <NotesSection job={job} kind="internal" />
      <NotesSection job={job} kind="customer" />
      <TimelineSection job={job} />
      <SectionLabel title="Service history" />
      <CustomerJobList customerId={job.customerId} excludedJobId={jobId} />
      {isManager && <DeleteJobButton jobId={jobId} onDeleted={navigation.goBack} />}
    </ScrollScreen>
  );
}
