import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Button } from '../../components/ui/Button';
import { CodeInput } from '../../components/ui/CodeInput';
import { FormCard } from '../../components/ui/FormCard';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { getErrorMessage } from '../../domain/errorMessages';
import { inviteCodeSchema } from '../../domain/fieldSchemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenOrganization } from '../../hooks/useOpenOrganization';
import { useAcceptInviteMutation } from '../../store/endpoints/organizations';
import type { StackScreenProps } from '../navigation/routes';

const formSchema = z.object({ code: inviteCodeSchema });

export function AcceptInviteScreen({ navigation }: StackScreenProps<'AcceptInvite'>) {
  const [acceptInvite] = useAcceptInviteMutation();
  const openOrganization = useOpenOrganization();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });

  const [submitForm, isSubmitting] = useAsyncAction(
    handleSubmit(async (values) => {
      const { data: organization, error } = await acceptInvite(values);
      if (organization) openOrganization(organization);
      else setError('code', { message: getErrorMessage(error.code) });
    }),
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Enter invite code" onBack={navigation.goBack} />}
      actionBar={<Button label="Join" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <OfflineBanner message="You are offline. Joining an organization needs a connection." />
      <FormCard
        icon="key"
        title="Join your team"
        description="Type or paste the code from your manager. Each code works once."
      >
        <Controller
          control={control}
          name="code"
          render={({ field, fieldState }) => (
            <CodeInput
              label="Invite code"
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
              autoFocus
              onSubmitEditing={submitForm}
            />
          )}
        />
      </FormCard>
    </ScrollScreen>
  );
}
