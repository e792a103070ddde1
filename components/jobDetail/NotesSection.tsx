import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { listNotes, NOTE_SECTION_TITLES } from '../../domain/notes';
import { formatCount } from '../../domain/text';
import type { Job, NoteKind } from '../../domain/types';
import { useToday } from '../../hooks/useToday';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { spacing } from '../ui/theme';
import { NoteRow } from './NoteRow';
import { SectionText } from './SectionText';

/** The JobNotes screen shows the rest in a virtualized list. */
const MAX_ROW_COUNT = 5;

const EMPTY_MESSAGES: Record<NoteKind, string> = {
  internal: 'No notes for the team yet.',
  customer: 'No calls or texts logged yet.',
};

interface NotesSectionProps {
  job: Job;
  kind: NoteKind;
}

export function NotesSection({ job, kind }: NotesSectionProps) {
  const { navigate } = useNavigation();
  const today = useToday();
  const notes = listNotes(job.notes, kind);
  const title = NOTE_SECTION_TITLES[kind];
  const countLabel = formatCount(notes.length, 'note');

  return (
    <View role="group" aria-label={title} style={styles.section}>
      <SectionLabel title={title} detail={notes.length > 0 ? countLabel : undefined} />
      <ListGroup>
        {notes.length === 0 && <SectionText emptyMessage={EMPTY_MESSAGES[kind]} />}
        {notes.slice(0, MAX_ROW_COUNT).map((note) => (
          <NoteRow key={note.id} note={note} today={today} />
        ))}
        {notes.length > MAX_ROW_COUNT && (
          <Button
            label={`Show all ${countLabel}`}
            variant="plain"
            size="small"
            onPress={() => navigate('JobNotes', { jobId: job.id, kind })}
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
