import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Button } from '../../components/ui/Button';
import { FormCard } from '../../components/ui/FormCard';
import { FormTextField } from '../../components/ui/FormTextField';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { getErrorMessage } from '../../domain/errorMessages';
import { organizationNameSchema } from '../../domain/fieldSchemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useOpenOrganization } from '../../hooks/useOpenOrganization';
import { useCreateOrganizationMutation } from '../../store/endpoints/organizations';
import type { StackScreenProps } from '../navigation/routes';

const formSchema = z.object({ name: organizationNameSchema });

export function CreateOrganizationScreen({ navigation }: StackScreenProps<'CreateOrganization'>) {
  const [createOrganization] = useCreateOrganizationMutation();
  const openOrganization = useOpenOrganization();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });
  useDiscardConfirmation(formState.isDirty);

  const [submitForm, isSubmitting] = useAsyncAction(
    handleSubmit(async (values) => {
      const { data: organization, error } = await createOrganization(values);
      if (organization) openOrganization(organization);
      else setError('name', { message: getErrorMessage(error.code) });
    }),
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Create organization" onBack={navigation.goBack} />}
      actionBar={<Button label="Create" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <OfflineBanner message="You are offline. Creating an organization needs a connection." />
      <FormCard
        icon="storefront"
        title="Set up your workshop"
        description="You will be its manager, and can invite your team from Settings."
      >
        <FormTextField
          control={control}
          name="name"
          label="Organization name"
          hint="You can change it later."
          autoCapitalize="words"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </FormCard>
    </ScrollScreen>
  );
}
