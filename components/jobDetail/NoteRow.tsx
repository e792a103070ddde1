import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDateTime } from '../../domain/dateFormat';
import type { Note } from '../../domain/types';
import { useMemberName } from '../../hooks/useMemberName';
import { MemberAvatar } from '../members/MemberAvatar';
import { PendingIcon } from '../sync/PendingIcon';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

interface NoteRowProps {
  note: Note;
  today: Date;
}

export const NoteRow = memo(function NoteRow({ note, today }: NoteRowProps) {
  const authorName = useMemberName(note.authorId);
  return (
    <View role="article" aria-label={`Note by ${authorName}`} style={styles.note}>
      <View style={styles.header}>
        <View aria-hidden>
          <MemberAvatar userId={note.authorId} name={authorName} size={26} />
        </View>
        <Text variant="detail" weight="semibold" numberOfLines={1} style={styles.author}>
          {authorName}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {formatDateTime(note.createdAt, today)}
        </Text>
        <PendingIcon entityId={note.id} />
      </View>
      <Text selectable>{note.body}</Text>
    </View>
  );
});

const styles = StyleSheet.create({
  note: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  author: { flex: 1 },
  time: { maxWidth: '50%', textAlign: 'right' },
});
