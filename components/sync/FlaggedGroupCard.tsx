import { StyleSheet } from 'react-native';

import { useSession } from '../../contexts/SessionContext';
import { getErrorMessage } from '../../domain/errorMessages';
import { describeChange } from '../../domain/outbox/descriptions';
import type { FlaggedGroup } from '../../domain/outbox/review';
import { formatCount } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDescriptionContext } from '../../hooks/useDescriptionContext';
import { useIncrementalList } from '../../hooks/useIncrementalList';
import { useAppSelector } from '../../hooks/useStore';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { CopyButton } from '../ui/CopyButton';
import { Divider } from '../ui/Divider';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { EntryDetails } from './EntryDetails';
import { showStorageError } from './showStorageError';

interface FlaggedGroupCardProps {
  group: FlaggedGroup;
}

export function FlaggedGroupCard({ group: { root, dependents } }: FlaggedGroupCardProps) {
  const { sync } = useSession();
  const confirmAction = useConfirmation();
  const context = useDescriptionContext(root.orgId);
  const isMember = useAppSelector(({ account }) => root.orgId in account.organizations);
  const { visibleItems: visibleDependents, hasMore, showMore } = useIncrementalList(dependents);
  const entries = [root, ...dependents];
  const texts = entries.map((entry) => describeChange(entry, context).text).filter(Boolean);

  const [retryGroup] = useAsyncAction(() => sync.retryEntry(root).catch(showStorageError));
  const [discardGroup] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: entries.length === 1 ? 'Discard this change?' : `Discard these ${entries.length} changes?`,
      message: 'This phone has the only copy. Discarding cannot be undone.',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) await sync.discardEntry(root).catch(showStorageError);
  });

  return (
    <Card style={styles.card}>
      <EntryDetails entry={root} variant="full" />
      <FieldError message={`Not sent. ${getErrorMessage(root.lastError)}`} />
      {dependents.length > 0 && (
        <>
          <Divider />
          <Text variant="sectionLabel" color="textSecondary">
            {formatCount(dependents.length, 'change')} held with it
          </Text>
          {visibleDependents.map((entry) => (
            <EntryDetails key={entry.sequence} entry={entry} variant="full" />
          ))}
          {hasMore && <Button label="Show more" variant="plain" size="small" onPress={showMore} />}
        </>
      )}
      <ButtonRow>
        {isMember && <Button label="Retry" icon="refresh" variant="tinted" size="small" onPress={retryGroup} />}
        {texts.length > 0 && <CopyButton text={texts.join('\n\n')} size="small" />}
        <Button label="Discard" variant="danger" size="small" onPress={discardGroup} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
