import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { DeletionEffectList } from '../../components/account/DeletionEffectList';
import { PasswordField } from '../../components/account/PasswordField';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ErrorState } from '../../components/ui/ErrorState';
import { FormCard } from '../../components/ui/FormCard';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { showServerError } from '../../components/ui/showServerError';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { useSessionManager } from '../../contexts/SessionContext';
import { buildDeletionWarning, getDeletionEffect } from '../../domain/accountDeletion';
import { getErrorMessage } from '../../domain/errorMessages';
import { passwordSchema } from '../../domain/fieldSchemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useAppSelector } from '../../hooks/useStore';
import { useSyncState } from '../../hooks/useSyncState';
import { useDeleteAccountMutation, useListTeamsQuery } from '../../store/endpoints/account';
import { selectUserId } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';

const formSchema = z.object({ password: passwordSchema });

export function DeleteAccountScreen({ navigation }: StackScreenProps<'DeleteAccount'>) {
  const sessionManager = useSessionManager();
  const confirmAction = useConfirmation();
  const userId = useAppSelector(selectUserId);
  const { unsentCount } = useSyncState();
  const teamsQuery = useListTeamsQuery();
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } });

  const [submitForm, isDeleting] = useAsyncAction(
    form.handleSubmit(async (values) => {
      // A member who has left since the screen opened changes which organizations are deleted.
      const { data: currentTeams = [], error: teamsError } = await teamsQuery.refetch();
      if (teamsError) return;
      const isConfirmed = await confirmAction({
        title: 'Delete your account?',
        message: buildDeletionWarning(currentTeams, userId, unsentCount),
        confirmLabel: 'Delete',
      });
      if (!isConfirmed) return;
      const { error } = await deleteAccount(values);
      if (error) showServerError(form, error);
      else await sessionManager.removeDeletedAccount(userId);
    }),
  );

  const header = <ScreenHeader title="Delete account" onBack={navigation.goBack} />;
  const { data: teams, error, isFetching, refetch } = teamsQuery;
  if (error || !teams) {
    return (
      <ScrollScreen header={header}>
        {error ? (
          <ErrorState
            title="Your account could not be checked"
            message={getErrorMessage(error.code)}
            isRetrying={isFetching}
            onRetry={refetch}
          />
        ) : (
          <SkeletonList label="Checking your organizations" variant="rows" count={2} />
        )}
      </ScrollScreen>
    );
  }

  const isBlocked = teams.some((team) => getDeletionEffect(team, userId) === 'needsAnotherManager');
  return (
    <ScrollScreen
      header={header}
      actionBar={
        <Button
          label="Delete my account"
          variant="danger"
          disabled={isBlocked}
          isLoading={isDeleting}
          onPress={submitForm}
        />
      }
    >
      <OfflineBanner message="You are offline. Deleting your account needs a connection." />
      {isBlocked && <Banner variant="warning" message="You cannot delete your account while a team depends on you." />}
      <DeletionEffectList teams={teams} userId={userId} />
      <FormCard
        icon="trash"
        iconColor="danger"
        title="This cannot be undone"
        description="Your name, email and phone number are erased, and so is everything Spokeday keeps on this phone. Your invites and API tokens stop working."
      >
        {!isBlocked && <PasswordField control={form.control} name="password" label="Your password" />}
      </FormCard>
    </ScrollScreen>
  );
}
