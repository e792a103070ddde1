import { useEffect } from 'react';

import { formatDay } from '../../domain/dateFormat';
import { getErrorMessage } from '../../domain/errorMessages';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppSelector, useMember } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { useListApiTokensQuery, useRevokeApiTokenMutation } from '../../store/endpoints/apiTokens';
import type { ApiToken } from '../../types/api.generated';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SkeletonList } from '../ui/SkeletonList';
import { showToast } from '../ui/Toast';

interface ApiTokenRowProps {
  apiToken: ApiToken;
}

function ApiTokenRow({ apiToken: { id, name, userId, lastUsedAt } }: ApiTokenRowProps) {
  const orgId = useOrganization().id;
  const today = useToday();
  const creator = useMember(userId);
  const confirmAction = useConfirmation();
  const [revokeApiToken, { isLoading }] = useRevokeApiTokenMutation();

  const [confirmRevocation] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Revoke ${name}?`,
      message: 'The system that uses this token loses access at once.',
      confirmLabel: 'Revoke',
    });
    if (!isConfirmed) return;
    const { error } = await revokeApiToken({ orgId, tokenId: id });
    if (error) showToast({ variant: 'error', message: getErrorMessage(error.code) });
  });

  const usageLabel = lastUsedAt ? `Last used ${formatDay(lastUsedAt, today)}` : 'Never used';
  return (
    <ListRow
      icon="key"
      iconColor="accent"
      title={name}
      subtitle={creator ? `${creator.displayName} · ${usageLabel}` : usageLabel}
      trailing={
        <Button
          label="Revoke"
          aria-label={`Revoke ${name}`}
          variant="danger"
          size="small"
          isLoading={isLoading}
          onPress={confirmRevocation}
        />
      }
    />
  );
}

export function ApiTokenList() {
  const isConnected = useAppSelector((state) => state.connection.isConnected);
  const { data: apiTokens, error, isFetching, refetch } = useListApiTokensQuery(useOrganization().id);

  useEffect(() => {
    if (isConnected) void refetch();
  }, [isConnected, refetch]);

  if (error && !isFetching) {
    return (
      <Banner
        variant="warning"
        message={`Tokens could not be loaded. ${getErrorMessage(error.code)}`}
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  if (!apiTokens) return <SkeletonList label="Loading tokens" variant="rows" count={1} />;
  return (
    <ListGroup>
      {apiTokens.length === 0 && (
        <ListRow icon="key-outline" iconColor="neutral" title="No tokens yet" subtitle="Create one for each system." />
      )}
      {apiTokens.map((apiToken) => (
        <ApiTokenRow key={apiToken.id} apiToken={apiToken} />
      ))}
    </ListGroup>
  );
}
