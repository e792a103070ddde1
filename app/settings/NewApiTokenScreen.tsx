import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { SecretCard } from '../../components/account/SecretCard';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Button } from '../../components/ui/Button';
import { FormCard } from '../../components/ui/FormCard';
import { FormTextField } from '../../components/ui/FormTextField';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { showServerError } from '../../components/ui/showServerError';
import { createNameSchema } from '../../domain/fieldSchemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOrganization } from '../../hooks/useOrganization';
import { useCreateApiTokenMutation } from '../../store/endpoints/apiTokens';
import type { StackScreenProps } from '../navigation/routes';

const formSchema = z.object({ name: createNameSchema('Enter a name for the token.') });

export function NewApiTokenScreen({ navigation }: StackScreenProps<'NewApiToken'>) {
  const organization = useOrganization();
  const [createApiToken, { data: apiToken }] = useCreateApiTokenMutation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: '' } });

  const [submitForm, isSaving] = useAsyncAction(
    form.handleSubmit(async ({ name }) => {
      const { error } = await createApiToken({ orgId: organization.id, name });
      if (error) showServerError(form, error);
    }),
  );

  const header = <ScreenHeader eyebrow={organization.name} title="New API token" onBack={navigation.goBack} />;
  if (apiToken) {
    return (
      <ScrollScreen header={header} actionBar={<Button label="I have saved it" onPress={() => navigation.goBack()} />}>
        <SecretCard
          title={apiToken.name}
          description="This token is shown only now. Paste it into your desktop system, and guard it like a password."
          secret={apiToken.token}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header} actionBar={<Button label="Create token" isLoading={isSaving} onPress={submitForm} />}>
      <OfflineBanner message="You are offline. Creating a token needs a connection." />
      <FormCard
        icon="key"
        title="Name the system"
        description="A token reads and changes this organization’s jobs and customers as you. It cannot manage accounts, members or tokens."
      >
        <FormTextField
          control={form.control}
          name="name"
          label="Token name"
          hint="For example, Front desk PC."
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </FormCard>
    </ScrollScreen>
  );
}
