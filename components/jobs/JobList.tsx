import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { buildScheduleItems, buildSearchItems, type JobListItem } from '../../domain/jobList';
import { createSearchPredicate, findNoteExcerpt } from '../../domain/jobSearch';
import { formatCount } from '../../domain/text';
import { useSearchIndexing } from '../../hooks/useSearchIndexing';
import { useAppSelector } from '../../hooks/useStore';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useToday } from '../../hooks/useToday';
import { selectCustomers, selectOpenJobs } from '../../store/selectors';
import { selectJobFilters } from '../../store/slices/filters';
import { SectionLabel } from '../ui/SectionLabel';
import { spacing } from '../ui/theme';
import { useBottomClearance } from '../ui/useBottomClearance';
import { EmptyRange } from './EmptyRange';
import { HistorySearchLink } from './HistorySearchLink';
import { JobCard } from './JobCard';
import { JobFilterBar } from './JobFilterBar';
import { JobGroupToggle } from './JobGroupToggle';
import { NoSearchMatches } from './NoSearchMatches';

/** Fills the tallest phone. */
const INITIAL_ITEM_COUNT = 7;

/** In screen heights. The default of 21 would mount some 80 cards after each filter change. */
const RENDER_WINDOW_SIZE = 7;

interface JobListProps {
  search: string;
}

export function JobList({ search }: JobListProps) {
  const openJobs = useAppSelector(selectOpenJobs);
  const customers = useAppSelector(selectCustomers);
  const filters = useAppSelector(selectJobFilters);
  const today = useToday();
  const refreshControl = useSyncRefreshControl();
  const paddingBottom = useBottomClearance();
  const listRef = useRef<FlatList<JobListItem>>(null);
  const [expandedGroups, setExpandedGroups] = useState({ earlier: false, later: false });
  useSearchIndexing();

  const items = useMemo(
    () =>
      search === ''
        ? buildScheduleItems(openJobs, filters, expandedGroups, today)
        : buildSearchItems(openJobs.filter(createSearchPredicate(search, customers)), filters, today),
    [openJobs, customers, filters, search, expandedGroups, today],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  function renderItem({ item }: ListRenderItemInfo<JobListItem>) {
    switch (item.type) {
      case 'heading':
        return <SectionLabel title={item.title} detail={formatCount(item.jobCount, 'job')} />;
      case 'job':
        return (
          <JobCard
            job={item.job}
            event={item.event}
            hasDayHeading={item.hasDayHeading}
            noteExcerpt={findNoteExcerpt(item.job, search)}
          />
        );
      case 'group':
        return (
          <JobGroupToggle
            group={item.key}
            label={`${item.title} (${item.jobCount})`}
            isExpanded={item.isExpanded}
            onPress={() => setExpandedGroups({ ...expandedGroups, [item.key]: !item.isExpanded })}
          />
        );
      case 'emptyRange':
        return <EmptyRange isCompact={item.isCompact} />;
      case 'noMatches':
        return <NoSearchMatches title="No open jobs match" />;
      case 'historyLink':
        return <HistorySearchLink search={search} />;
    }
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={JobFilterBar}
      ListHeaderComponentStyle={styles.header}
      refreshControl={refreshControl}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={ItemSeparator}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  header: { marginBottom: spacing.xs },
  separator: { height: 10 },
});
