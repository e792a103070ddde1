import { StyleSheet, View } from 'react-native';

import { describeChange } from '../../domain/outbox/descriptions';
import type { OperationEntry, OutboxEntry } from '../../domain/outbox/entries';
import { useDescriptionContext } from '../../hooks/useDescriptionContext';
import { LocalPhoto } from '../media/LocalPhoto';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { InsetText } from '../ui/InsetText';
import { Text } from '../ui/Text';
import { radii, spacing } from '../ui/theme';
import { ChangeHeader } from './ChangeHeader';

const OPERATION_ICONS: Record<OperationEntry['op'], IconName> = {
  'job.create': 'bicycle',
  'job.update': 'bicycle',
  'job.delete': 'trash',
  'status.change': 'swap-horizontal',
  'note.create': 'create',
  'serviceItem.create': 'checkbox',
  'serviceItem.rename': 'checkbox',
  'serviceItem.reorder': 'checkbox',
  'serviceItem.delete': 'trash',
  'serviceItem.setDone': 'checkbox',
  'customer.create': 'person-add',
  'customer.update': 'person',
  'customer.delete': 'trash',
  'template.save': 'albums',
  'template.delete': 'trash',
  'organization.update': 'business',
};

interface EntryDetailsProps {
  entry: OutboxEntry;
  /** `compact` shortens the entry's text to two lines. */
  variant: 'full' | 'compact';
}

export function EntryDetails({ entry, variant }: EntryDetailsProps) {
  const { title, text } = describeChange(entry, useDescriptionContext(entry.orgId));
  const leading =
    entry.op === 'media.upload' ? (
      <LocalPhoto fileName={entry.payload.fileName} style={styles.thumbnail} />
    ) : (
      <IconTile icon={OPERATION_ICONS[entry.op]} />
    );

  return (
    <View style={styles.details}>
      <ChangeHeader title={title} source={entry} leading={leading} />
      {text !== '' && variant === 'full' && <InsetText>{text}</InsetText>}
      {text !== '' && variant === 'compact' && (
        <Text variant="detail" numberOfLines={2}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  thumbnail: { width: 56, height: 56, borderRadius: radii.input, overflow: 'hidden' },
});
