import { zodResolver } from '@hookform/resolvers/zod';
import { setStringAsync } from 'expo-clipboard';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { LIMITS } from '../../constants/rules.generated';
import { useServices } from '../../contexts/ServicesContext';
import { createRequiredTextSchema } from '../../domain/fieldSchemas';
import type { NoteKind } from '../../domain/types';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useAppDispatch, useAppSelector, useJob } from '../../hooks/useStore';
import { type NoteDraft, removeNoteDraft, saveNoteDraft } from '../../store/slices/drafts';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { spacing, typography } from '../ui/theme';
import { showToast } from '../ui/Toast';
import { JobSheetSubtitle } from './JobSheetSubtitle';

const KIND_OPTIONS = [
  { value: 'internal', label: 'Internal' },
  { value: 'customer', label: 'Customer' },
] as const;

const KIND_TEXTS: Record<NoteKind, { placeholder: string; hint: string }> = {
  internal: { placeholder: 'What should the team know?', hint: 'Only your team sees this note.' },
  customer: {
    placeholder: 'What was said or agreed?',
    hint: 'A record of contact with the customer. Saving it sends nothing to them.',
  },
};

const EMPTY_DRAFT: NoteDraft = { kind: 'internal', body: '' };

const formSchema = z.object({
  kind: z.enum(['internal', 'customer']),
  body: createRequiredTextSchema(LIMITS.MAX_NOTE_LENGTH, 'Write the note first.'),
});

interface NoteComposerProps {
  jobId: string;
  onClose: () => void;
}

function NoteForm({ jobId, onClose }: NoteComposerProps) {
  const { createId } = useServices();
  const dispatch = useAppDispatch();
  const saveChanges = useSaveChanges();
  const isJobDeleted = useJob(jobId) === undefined;
  const draft = useAppSelector((state) => state.drafts.notesByJobId[jobId]);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: draft ?? EMPTY_DRAFT,
  });
  const [kind, body] = useWatch({ control, name: ['kind', 'body'] });
  const characterCount = body.trim().length;

  useEffect(() => {
    dispatch(body.trim() ? saveNoteDraft({ jobId, draft: { kind, body } }) : removeNoteDraft(jobId));
  }, [dispatch, jobId, kind, body]);

  const saveNote = handleSubmit(async (values) => {
    const entries = await saveChanges([{ op: 'note.create', payload: { jobId, noteId: createId(), ...values } }]);
    if (!entries) return;
    dispatch(removeNoteDraft(jobId));
    showToast({ variant: 'success', message: 'Note saved', detail: entries[0]?.subject });
    onClose();
  });

  async function copyNote() {
    await setStringAsync(body);
    showToast({ variant: 'success', message: 'Note copied' });
  }

  return (
    <>
      {isJobDeleted ? (
        <Banner variant="warning" message="This job was deleted. Copy your note if you still need it." />
      ) : (
        <SegmentedControl
          label="Note type"
          options={KIND_OPTIONS}
          value={kind}
          onChange={(value) => setValue('kind', value)}
        />
      )}
      <FormTextField
        control={control}
        name="body"
        label="Your note"
        placeholder={KIND_TEXTS[kind].placeholder}
        multiline
        autoFocus
      />
      <View style={styles.hintRow}>
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {KIND_TEXTS[kind].hint}
        </Text>
        <Text variant="caption" color={characterCount > LIMITS.MAX_NOTE_LENGTH ? 'danger' : 'textSecondary'}>
          {characterCount.toLocaleString()} / {LIMITS.MAX_NOTE_LENGTH.toLocaleString()}
        </Text>
      </View>
      {isJobDeleted ? (
        <Button label="Copy note" icon="copy-outline" disabled={characterCount === 0} onPress={copyNote} />
      ) : (
        <Button label="Save note" isLoading={formState.isSubmitting} onPress={saveNote} />
      )}
    </>
  );
}

/** Closing it keeps the text as the job's draft. */
export function NoteComposer({ jobId, onClose }: NoteComposerProps) {
  const job = useJob(jobId);
  return (
    <Sheet title="Add note" subtitle={job && <JobSheetSubtitle job={job} />} onClose={onClose}>
      <NoteForm jobId={jobId} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The height of two lines, so that the sheet does not move when the type changes.
  hintRow: {
    flexDirection: 'row',
    gap: spacing.lg,
    minHeight: 2 * typography.caption.lineHeight,
    marginTop: -spacing.xs,
  },
  hint: { flex: 1 },
});
