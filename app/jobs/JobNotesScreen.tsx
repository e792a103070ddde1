import { JobHeader } from '../../components/jobDetail/JobHeader';
import { NoteRow } from '../../components/jobDetail/NoteRow';
import { CardList } from '../../components/ui/CardList';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { listNotes, NOTE_SECTION_TITLES } from '../../domain/notes';
import { formatCount } from '../../domain/text';
import { useJob } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../navigation/routes';
import { MissingJobScreen } from './MissingJobScreen';

export function JobNotesScreen({ route }: StackScreenProps<'JobNotes'>) {
  const { jobId, kind } = route.params;
  const job = useJob(jobId);
  const today = useToday();
  if (!job) return <MissingJobScreen jobId={jobId} />;

  const notes = listNotes(job.notes, kind);
  return (
    <Screen header={<JobHeader job={job} title={NOTE_SECTION_TITLES[kind]} />}>
      <CardList
        items={notes}
        header={<SectionLabel title="Newest first" detail={formatCount(notes.length, 'note')} />}
        renderRow={(note) => <NoteRow note={note} today={today} />}
      />
    </Screen>
  );
}
