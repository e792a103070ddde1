import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { isFinishedStatus } from '../../domain/status';
import type { Job } from '../../domain/types';
import { useJobActions } from '../../hooks/useJobActions';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsManager } from '../../store/selectors';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { IconButton } from '../ui/IconButton';
import { spacing } from '../ui/theme';

interface JobActionBarProps {
  job: Job;
}

export function JobActionBar({ job }: JobActionBarProps) {
  const { navigate } = useNavigation();
  const { openNoteComposer, openStatusSheet } = useJobActions();
  const isManager = useAppSelector(selectIsManager);
  const isFinished = isFinishedStatus(job.status);
  const addNote = () => openNoteComposer(job.id);
  const addPhoto = () => navigate('PhotoCapture', { jobId: job.id });

  if (isFinished && !isManager) {
    return (
      <ButtonRow>
        <Button label="Note" icon="create-outline" variant="secondary" onPress={addNote} />
        <Button label="Photo" icon="camera-outline" variant="secondary" onPress={addPhoto} />
      </ButtonRow>
    );
  }

  return (
    <View style={styles.row}>
      <IconButton label="Note" icon="create-outline" variant="outlined" size="large" onPress={addNote} />
      <IconButton label="Photo" icon="camera-outline" variant="outlined" size="large" onPress={addPhoto} />
      <Button
        label={isFinished ? 'Reopen job' : 'Change status'}
        icon={isFinished ? 'refresh' : 'swap-horizontal'}
        onPress={() => openStatusSheet(job.id)}
        style={styles.statusButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusButton: { flex: 1 },
});
