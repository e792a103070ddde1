import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Button } from '../../components/ui/Button';
import { FormCard } from '../../components/ui/FormCard';
import { FormTextField } from '../../components/ui/FormTextField';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { showServerError } from '../../components/ui/showServerError';
import { showToast } from '../../components/ui/Toast';
import { createNameSchema, phoneSchema } from '../../domain/fieldSchemas';
import type { User } from '../../domain/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useUpdateProfileMutation } from '../../store/endpoints/account';
import { setUser } from '../../store/slices/account';
import type { StackScreenProps } from '../navigation/routes';

const formSchema = z.object({ displayName: createNameSchema('Enter your name.'), phone: phoneSchema });

const toFormValues = (user: User | null) => ({ displayName: user?.displayName ?? '', phone: user?.phone ?? '' });

export function ProfileScreen({ navigation }: StackScreenProps<'Profile'>) {
  const dispatch = useAppDispatch();
  const user = useAppSelector((state) => state.account.user);
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: toFormValues(user) });
  const { isDirty } = form.formState;
  useDiscardConfirmation(isDirty);

  const [submitForm, isSaving] = useAsyncAction(
    form.handleSubmit(async (values) => {
      const { data: account, error } = await updateProfile(values);
      if (error) return showServerError(form, error);
      dispatch(setUser(account.user));
      form.reset(toFormValues(account.user));
      Keyboard.dismiss();
      showToast({ variant: 'success', message: 'Profile saved' });
    }),
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Profile" onBack={navigation.goBack} />}
      actionBar={<Button label="Save" disabled={!isDirty} isLoading={isSaving} onPress={submitForm} />}
    >
      <OfflineBanner message="You are offline. Changes to your account need a connection." />
      <FormCard icon="person" title="Your details" description={user?.email ?? 'Your team sees these.'}>
        <FormTextField
          control={form.control}
          name="displayName"
          label="Name"
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormTextField
          control={form.control}
          name="phone"
          label="Phone"
          hint="Optional. Your team can see it."
          inputMode="tel"
          autoComplete="tel"
        />
      </FormCard>
      <SectionLabel title="Security" />
      <ListGroup>
        <ListRow
          icon="lock-closed"
          title="Change password"
          subtitle="Signs out your other devices"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="key"
          iconColor="accent"
          title="New recovery code"
          subtitle="For when you forget your password"
          onPress={() => navigation.navigate('RecoveryCode')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="trash"
          iconColor="danger"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
