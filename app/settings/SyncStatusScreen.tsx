import { useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { FlaggedGroupCard } from '../../components/sync/FlaggedGroupCard';
import { NoteDraftCard } from '../../components/sync/NoteDraftCard';
import { OverwriteNoticeCard } from '../../components/sync/OverwriteNoticeCard';
import { QueuedEntryCard } from '../../components/sync/QueuedEntryCard';
import { SyncSummaryCard } from '../../components/sync/SyncSummaryCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { spacing } from '../../components/ui/theme';
import { useBottomClearance } from '../../components/ui/useBottomClearance';
import type { OverwriteNotice } from '../../domain/outbox/conflicts';
import type { OutboxEntry } from '../../domain/outbox/entries';
import { type FlaggedGroup, partitionEntries } from '../../domain/outbox/review';
import { useAppSelector } from '../../hooks/useStore';
import type { NoteDraft } from '../../store/slices/drafts';
import type { StackScreenProps } from '../navigation/routes';

type Item = { key: string } & (
  { group: FlaggedGroup } | { notice: OverwriteNotice } | { entry: OutboxEntry } | { draft: NoteDraft }
);

function buildSections(
  entries: OutboxEntry[],
  notices: OverwriteNotice[],
  draftsByJobId: Record<string, NoteDraft>,
): { key: string; data: Item[] }[] {
  const { flaggedGroups, queuedEntries } = partitionEntries(entries);
  return [
    { key: 'Could not be sent', data: flaggedGroups.map((group) => ({ key: String(group.root.sequence), group })) },
    { key: 'Overwritten', data: notices.map((notice) => ({ key: notice.id, notice })) },
    { key: 'Waiting to send', data: queuedEntries.map((entry) => ({ key: String(entry.sequence), entry })) },
    { key: 'Drafts', data: Object.entries(draftsByJobId).map(([jobId, draft]) => ({ key: jobId, draft })) },
  ].filter(({ data }) => data.length > 0);
}

function renderItem({ item }: { item: Item }) {
  if ('group' in item) return <FlaggedGroupCard group={item.group} />;
  if ('notice' in item) return <OverwriteNoticeCard notice={item.notice} />;
  if ('draft' in item) return <NoteDraftCard jobId={item.key} draft={item.draft} />;
  return <QueuedEntryCard entry={item.entry} />;
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

export function SyncStatusScreen({ navigation }: StackScreenProps<'SyncStatus'>) {
  const paddingBottom = useBottomClearance();
  const { entries, notices } = useAppSelector((state) => state.outbox);
  const drafts = useAppSelector((state) => state.drafts.notesByJobId);
  const sections = useMemo(() => buildSections(entries, notices, drafts), [entries, notices, drafts]);

  return (
    <Screen header={<ScreenHeader title="Sync status" onBack={navigation.goBack} />}>
      <SectionList
        sections={sections}
        renderItem={renderItem}
        renderSectionHeader={({ section }) => (
          <SectionLabel title={section.key} detail={section.data.length.toLocaleString()} style={styles.sectionLabel} />
        )}
        stickySectionHeadersEnabled={false}
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponent={SyncSummaryCard}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done"
            title="Nothing waiting"
            message="Work that you save without a signal is listed here until it is sent."
          />
        }
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.md },
  sectionLabel: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  separator: { height: spacing.sm },
});
