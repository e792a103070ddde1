import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { JobHeader } from '../../components/jobDetail/JobHeader';
import { DemotionBanner } from '../../components/members/DemotionBanner';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { CopyButton } from '../../components/ui/CopyButton';
import { FormCard } from '../../components/ui/FormCard';
import { FormTextField } from '../../components/ui/FormTextField';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { LIMITS } from '../../constants/rules.generated';
import { createTextSchema } from '../../domain/fieldSchemas';
import { buildJobUpdate } from '../../domain/outbox/updates';
import { appendDoneItems } from '../../domain/report';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useScreenAction } from '../../hooks/useScreenAction';
import { useAppSelector, useJob } from '../../hooks/useStore';
import { selectIsManager } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';
import { MissingJobScreen } from './MissingJobScreen';

const formSchema = z.object({ report: createTextSchema(LIMITS.MAX_TEXT_LENGTH) });

export function ReportEditorScreen({ navigation, route }: StackScreenProps<'ReportEditor'>) {
  const { jobId } = route.params;
  const job = useJob(jobId);
  // The update is based on the job as it was on opening, so that a report saved meanwhile is detected as a conflict.
  const [baseJob] = useState(job);
  const isManager = useAppSelector(selectIsManager);
  const saveChanges = useSaveChanges();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { report: baseJob?.report ?? '' },
  });
  const report = useWatch({ control, name: 'report' });
  const { skipConfirmation } = useDiscardConfirmation(formState.isDirty);

  const [submitForm, isSaving] = useScreenAction(
    handleSubmit(async (values) => {
      const changes = baseJob ? buildJobUpdate(baseJob, values) : [];
      if (changes.length > 0 && !(await saveChanges(changes))) return;
      skipConfirmation();
      navigation.goBack();
    }),
  );

  if (!baseJob) return <MissingJobScreen jobId={jobId} />;
  const canSave = isManager && job !== undefined;
  const reportWithDoneItems = appendDoneItems(report, job?.serviceItems ?? []);

  return (
    <ScrollScreen
      header={<JobHeader job={job ?? baseJob} title="Write report" />}
      actionBar={
        canSave ? (
          <Button label="Save report" isLoading={isSaving} onPress={submitForm} />
        ) : (
          <CopyButton label="Copy report" variant="primary" text={report} />
        )
      }
    >
      <DemotionBanner />
      {!job && <Banner variant="warning" message="This job was deleted. Copy your text to keep it." />}
      <FormCard icon="document-text" title="What was done" description="Everyone in the workshop can read it.">
        <FormTextField
          control={control}
          name="report"
          label="Report"
          placeholder="Work done, parts fitted and advice for next time"
          multiline
          style={styles.input}
        />
        {reportWithDoneItems !== report && (
          <Button
            label={report.trim() === '' ? 'Start from ticked items' : 'Add ticked items'}
            icon="checkmark-done"
            variant="tinted"
            size="small"
            onPress={() => setValue('report', reportWithDoneItems, { shouldDirty: true, shouldValidate: true })}
          />
        )}
      </FormCard>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 220 },
});
