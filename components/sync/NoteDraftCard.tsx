import { StyleSheet } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useJobActions } from '../../hooks/useJobActions';
import { useAppDispatch, useJob } from '../../hooks/useStore';
import { type NoteDraft, removeNoteDraft } from '../../store/slices/drafts';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { CopyButton } from '../ui/CopyButton';
import { IconTile } from '../ui/IconTile';
import { InsetText } from '../ui/InsetText';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { ChangeHeader } from './ChangeHeader';

interface NoteDraftCardProps {
  jobId: string;
  draft: NoteDraft;
}

export function NoteDraftCard({ jobId, draft }: NoteDraftCardProps) {
  const dispatch = useAppDispatch();
  const confirmAction = useConfirmation();
  const { openNoteComposer } = useJobActions();
  const job = useJob(jobId);

  const [discardDraft] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Discard this note?',
      message: 'This phone has the only copy. Discarding cannot be undone.',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) dispatch(removeNoteDraft(jobId));
  });

  return (
    <Card style={styles.card}>
      <ChangeHeader title="Unsaved note" source={draft} leading={<IconTile icon="create" />} />
      <InsetText>{draft.body}</InsetText>
      {!job && (
        <Text variant="detail" color="textSecondary">
          Its job cannot be opened from here. Copy the note if you still need it.
        </Text>
      )}
      <ButtonRow>
        {job && <Button label="Continue" variant="tinted" size="small" onPress={() => openNoteComposer(jobId)} />}
        <CopyButton text={draft.body} size="small" />
        <Button label="Discard" variant="danger" size="small" onPress={discardDraft} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
