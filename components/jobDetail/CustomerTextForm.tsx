import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { buildTextBody, getDefaultTopic, textBodySchema, type TextTopic } from '../../domain/customerTexts';
import type { Customer, Job } from '../../domain/types';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useCustomerText } from '../../hooks/useCustomerText';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useMemberName } from '../../hooks/useMemberName';
import { useOrganization } from '../../hooks/useOrganization';
import { useScreenAction } from '../../hooks/useScreenAction';
import { useAppSelector } from '../../hooks/useStore';
import { selectUserId } from '../../store/selectors';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CopyButton } from '../ui/CopyButton';
import { FormCard } from '../ui/FormCard';
import { FormTextField } from '../ui/FormTextField';
import { ScrollScreen } from '../ui/ScrollScreen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { showToast } from '../ui/Toast';
import { JobHeader } from './JobHeader';

const TOPIC_OPTIONS = [
  { value: 'onMyWay', label: 'On my way' },
  { value: 'waitingForParts', label: 'Waiting for parts' },
  { value: 'ready', label: 'Ready' },
] as const;

const REPLACE_CONFIRMATION = {
  title: 'Replace your message?',
  message: 'The changes you made to it will be lost.',
  confirmLabel: 'Replace',
};

const formSchema = z.object({ body: textBodySchema });

interface CustomerTextFormProps {
  job: Job;
  customer: Customer;
  onLogged: () => void;
}

export function CustomerTextForm({ job, customer, onLogged }: CustomerTextFormProps) {
  const { canSendTexts, sendText, logText } = useCustomerText();
  const confirmAction = useConfirmation();
  const senderName = useMemberName(useAppSelector(selectUserId));
  const organizationName = useOrganization().name;
  const textFields = { customerName: customer.name, senderName, organizationName, bike: job.bike };

  const [topic, setTopic] = useState(getDefaultTopic(job.status));
  // True after the text was sent and saving its note failed. A retry must not send the text again.
  const [hasUnloggedText, setHasUnloggedText] = useState(false);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { body: buildTextBody(topic, textFields) },
  });
  const typedBody = useWatch({ control, name: 'body' });
  const { skipConfirmation } = useDiscardConfirmation(formState.isDirty || hasUnloggedText);

  async function changeTopic(nextTopic: TextTopic) {
    if (formState.isDirty && !(await confirmAction(REPLACE_CONFIRMATION))) return;
    setTopic(nextTopic);
    reset({ body: buildTextBody(nextTopic, textFields) });
  }

  const [submitForm, isSubmitting] = useScreenAction(
    handleSubmit(async ({ body }) => {
      const isSent = hasUnloggedText || (await sendText(customer.phone, body));
      if (!isSent) return;
      if (!(await logText(job.id, body))) return setHasUnloggedText(true);
      showToast({ variant: 'success', message: 'Text added to customer communication' });
      skipConfirmation();
      onLogged();
    }),
  );

  const actionBar = canSendTexts ? (
    <Button
      label={hasUnloggedText ? 'Add to the job' : 'Open messaging app'}
      icon={hasUnloggedText ? 'add' : 'chatbubble'}
      isLoading={isSubmitting}
      onPress={submitForm}
    />
  ) : (
    <CopyButton label="Copy message" variant="primary" text={typedBody} />
  );

  return (
    <ScrollScreen header={<JobHeader job={job} title="Text the customer" />} actionBar={actionBar}>
      {!canSendTexts && (
        <Banner variant="warning" message="This device cannot send texts. Copy the message and send it another way." />
      )}
      {hasUnloggedText ? (
        <Banner variant="warning" message="The text was sent, but it has not been added to the job yet." />
      ) : (
        <SegmentedControl label="Topic" options={TOPIC_OPTIONS} value={topic} onChange={changeTopic} />
      )}
      <FormCard icon="chatbubble" title={customer.name} description={customer.phone}>
        <FormTextField
          control={control}
          name="body"
          label="Message"
          hint={canSendTexts ? 'It goes from your own number. Once sent, it is added to the job.' : undefined}
          multiline
          readOnly={hasUnloggedText}
          style={styles.input}
        />
      </FormCard>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 168 },
});
