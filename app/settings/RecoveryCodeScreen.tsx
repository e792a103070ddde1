import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { PasswordField } from '../../components/account/PasswordField';
import { SecretCard } from '../../components/account/SecretCard';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Button } from '../../components/ui/Button';
import { FormCard } from '../../components/ui/FormCard';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { showServerError } from '../../components/ui/showServerError';
import { passwordSchema } from '../../domain/fieldSchemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useReplaceRecoveryCodeMutation } from '../../store/endpoints/account';
import type { StackScreenProps } from '../navigation/routes';

const formSchema = z.object({ password: passwordSchema });

export function RecoveryCodeScreen({ navigation }: StackScreenProps<'RecoveryCode'>) {
  const [replaceRecoveryCode, { data }] = useReplaceRecoveryCodeMutation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } });

  const [submitForm, isSaving] = useAsyncAction(
    form.handleSubmit(async (values) => {
      const { error } = await replaceRecoveryCode(values);
      if (error) showServerError(form, error);
    }),
  );

  const header = <ScreenHeader title="Recovery code" onBack={navigation.goBack} />;
  if (data) {
    return (
      <ScrollScreen header={header} actionBar={<Button label="I have saved it" onPress={() => navigation.goBack()} />}>
        <SecretCard
          title="Your new recovery code"
          description="It is shown only now. Keep it somewhere safe, away from this phone."
          secret={data.recoveryCode}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      actionBar={<Button label="Create new code" isLoading={isSaving} onPress={submitForm} />}
    >
      <OfflineBanner message="You are offline. A new recovery code needs a connection." />
      <FormCard
        icon="key"
        title="Replace your code"
        description="A recovery code gets you back in if you forget your password. Your old code stops working."
      >
        <PasswordField
          control={form.control}
          name="password"
          label="Your password"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </FormCard>
    </ScrollScreen>
  );
}
