import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { LIMITS } from '../../constants/rules.generated';
import { useServices } from '../../contexts/ServicesContext';
import { createRequiredTextSchema } from '../../domain/fieldSchemas';
import type { NoteKind } from '../../domain/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNoteDraft } from '../../hooks/useNoteDraft';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useAppSelector, useJob } from '../../hooks/useStore';
import { selectIsJobDeleted } from '../../store/selectors';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CopyButton } from '../ui/CopyButton';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { showToast } from '../ui/Toast';
import { useSheetAutoFocus } from '../ui/useSheetAutoFocus';
import { JobSheetSubtitle } from './JobSheetSubtitle';

const KIND_OPTIONS = [
  { value: 'internal', label: 'Internal' },
  { value: 'customer', label: 'Customer' },
] as const;

const KIND_TEXTS: Record<NoteKind, { placeholder: string; hint: string }> = {
  internal: { placeholder: 'What should the team know?', hint: 'Only your team sees this note.' },
  customer: {
    placeholder: 'What was said or agreed?',
    hint: 'Logs customer contact. Saving it sends nothing.',
  },
};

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
  const saveChanges = useSaveChanges();
  const isJobDeleted = useAppSelector((state) => selectIsJobDeleted(state, jobId));
  const { initialDraft, saveDraft, removeDraft } = useNoteDraft(jobId);
  const { control, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { kind: initialDraft.kind, body: initialDraft.body },
  });
  const [kind, body] = useWatch({ control, name: ['kind', 'body'] });
  const characterCount = body.trim().length;

  useEffect(() => {
    if (body.trim() === '') removeDraft();
    else saveDraft({ kind, body });
  }, [saveDraft, removeDraft, kind, body]);

  useSheetAutoFocus(setFocus, 'body');

  const submitForm = handleSubmit(async (values) => {
    const entries = await saveChanges([{ op: 'note.create', payload: { jobId, noteId: createId(), ...values } }]);
    if (!entries) return;
    removeDraft();
    showToast({ variant: 'success', message: 'Note saved', detail: entries[0]?.subject });
    onClose();
  });
  const [saveNote, isSaving] = useAsyncAction(submitForm);

  // The type and Save share a row, so that both stay above the keyboard of a small phone.
  return (
    <>
      {isJobDeleted && (
        <Banner variant="warning" message="This job was deleted. Copy your note if you still need it." />
      )}
      <View>
        <FormTextField
          control={control}
          name="body"
          label="Your note"
          placeholder={KIND_TEXTS[kind].placeholder}
          multiline
          style={styles.input}
        />
        <Text
          variant="caption"
          color={characterCount > LIMITS.MAX_NOTE_LENGTH ? 'danger' : 'textSecondary'}
          style={styles.counter}
        >
          {characterCount.toLocaleString()} / {LIMITS.MAX_NOTE_LENGTH.toLocaleString()}
        </Text>
      </View>
      {isJobDeleted ? (
        characterCount > 0 && <CopyButton label="Copy note" text={body} variant="primary" />
      ) : (
        <>
          <View style={styles.actions}>
            <View style={styles.kindControl}>
              <SegmentedControl
                label="Note type"
                options={KIND_OPTIONS}
                value={kind}
                onChange={(value) => setValue('kind', value)}
              />
            </View>
            <Button label="Save note" isLoading={isSaving} onPress={saveNote} style={styles.saveButton} />
          </View>
          <Text variant="caption" color="textSecondary" aria-live="polite">
            {KIND_TEXTS[kind].hint}
          </Text>
        </>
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
  input: { minHeight: 88, maxHeight: 132 },
  counter: { position: 'absolute', top: 0, right: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  kindControl: { flexGrow: 2 },
  saveButton: { flexGrow: 1 },
});
