import { StyleSheet } from 'react-native';

import { useSession } from '../../contexts/SessionContext';
import type { OverwriteNotice } from '../../domain/outbox/conflicts';
import { formatLostValue, formatNoticeTitle } from '../../domain/outbox/descriptions';
import { buildRestoreChanges } from '../../domain/outbox/review';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useChangeStatus } from '../../hooks/useChangeStatus';
import { useDescriptionContext } from '../../hooks/useDescriptionContext';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useAppSelector, useJob } from '../../hooks/useStore';
import { selectRole, selectWorkspace } from '../../store/selectors';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { CopyButton } from '../ui/CopyButton';
import { IconTile } from '../ui/IconTile';
import { InsetText } from '../ui/InsetText';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { ChangeHeader } from './ChangeHeader';
import { showStorageError } from './showStorageError';

interface OverwriteNoticeCardProps {
  notice: OverwriteNotice;
}

export function OverwriteNoticeCard({ notice }: OverwriteNoticeCardProps) {
  const { outbox } = useSession();
  const saveChanges = useSaveChanges();
  const changeStatus = useChangeStatus();
  const workspace = useAppSelector(selectWorkspace);
  const role = useAppSelector(selectRole);
  const job = useJob(notice.entityId);
  const otherOrganization = useAppSelector(({ account }) =>
    notice.orgId === account.activeOrgId ? undefined : account.organizations[notice.orgId],
  );
  const lostText = formatLostValue(notice, useDescriptionContext(notice.orgId));
  const restoreChanges = workspace ? buildRestoreChanges(notice, workspace, role) : [];

  const dismissNotice = () => outbox.removeNotice(notice.id).catch(showStorageError);
  const [restoreValue, isRestoring] = useAsyncAction(async () => {
    // `changeStatus` adds Undo to a status that finishes the job.
    const isSaved =
      notice.field === 'status' && job ? await changeStatus(job, notice.lostStatus) : await saveChanges(restoreChanges);
    if (isSaved) await dismissNotice();
  });

  return (
    <Card style={styles.card}>
      <ChangeHeader
        title={formatNoticeTitle(notice)}
        source={notice}
        leading={<IconTile icon="git-compare" color="warning" />}
      />
      <Text variant="detail" color="textSecondary">
        A change from another device arrived first. This was yours:
      </Text>
      <InsetText>{lostText}</InsetText>
      {otherOrganization && (
        <Text variant="detail" color="textSecondary">
          Switch to {otherOrganization.name} to use it.
        </Text>
      )}
      <ButtonRow>
        {restoreChanges.length > 0 && (
          <Button label="Use mine" variant="tinted" size="small" isLoading={isRestoring} onPress={restoreValue} />
        )}
        <CopyButton text={lostText} size="small" />
        <Button label="Dismiss" variant="secondary" size="small" onPress={dismissNotice} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
