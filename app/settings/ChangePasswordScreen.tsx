import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { NewPasswordField, PasswordField } from '../../components/account/PasswordField';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Button } from '../../components/ui/Button';
import { FormCard } from '../../components/ui/FormCard';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { showServerError } from '../../components/ui/showServerError';
import { showToast } from '../../components/ui/Toast';
import { LIMITS } from '../../constants/rules.generated';
import { newPasswordSchema, passwordSchema } from '../../domain/fieldSchemas';
import { useScreenAction } from '../../hooks/useScreenAction';
import { useChangePasswordMutation } from '../../store/endpoints/account';
import type { StackScreenProps } from '../navigation/routes';

const formSchema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export function ChangePasswordScreen({ navigation }: StackScreenProps<'ChangePassword'>) {
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { currentPassword: '', newPassword: '' } });

  const [submitForm, isSaving] = useScreenAction(
    form.handleSubmit(async (values) => {
      const { error } = await changePassword(values);
      if (error) return showServerError(form, error);
      showToast({ variant: 'success', message: 'Password changed', detail: 'Your other devices are signed out.' });
      if (navigation.isFocused()) navigation.goBack();
    }),
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Change password" onBack={navigation.goBack} />}
      actionBar={<Button label="Save password" isLoading={isSaving} onPress={submitForm} />}
    >
      <OfflineBanner message="You are offline. Changing your password needs a connection." />
      <FormCard
        icon="lock-closed"
        title="Choose a new password"
        description="Your other devices are signed out, and API tokens that you created stop working. This phone stays signed in."
      >
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label="New password"
          hint={`At least ${LIMITS.MIN_PASSWORD_LENGTH} characters.`}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </FormCard>
    </ScrollScreen>
  );
}
