import { useEffect, useMemo, useRef } from 'react';
import { ActivityIndicator, SectionList, View } from 'react-native';

import { groupByDay } from '../../domain/dayGroups';
import { getPeriodBounds } from '../../domain/historyPeriod';
import type { FinishedJob } from '../../domain/jobHistory';
import { findNoteExcerpt } from '../../domain/jobSearch';
import { useJobHistory } from '../../hooks/useJobHistory';
import { useAppSelector } from '../../hooks/useStore';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useToday } from '../../hooks/useToday';
import { JobRow } from '../jobs/JobRow';
import { SectionLabel } from '../ui/SectionLabel';
import { SkeletonList } from '../ui/SkeletonList';
import { createThemedStyles, radii, spacing, useTheme } from '../ui/theme';
import { useBottomClearance } from '../ui/useBottomClearance';
import { EmptyHistory } from './EmptyHistory';
import { HistoryErrorBanner } from './HistoryErrorBanner';
import { HistoryFilterBar } from './HistoryFilterBar';

const PAGE_SIZE = 50;

export function HistoryList() {
  const { colors } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const refreshControl = useSyncRefreshControl();
  const paddingBottom = useBottomClearance();
  const listRef = useRef<SectionList<FinishedJob, { title: string }>>(null);

  const { search, period, mechanicIds } = useAppSelector((state) => state.filters.history);
  const filter = useMemo(
    () => ({ search, mechanicIds, ...getPeriodBounds(period, today) }),
    [search, mechanicIds, period, today],
  );
  const { jobs, isLoading, errorCode, loadMore, retryPageRequest } = useJobHistory(filter, PAGE_SIZE);
  const sections = useMemo(
    () => groupByDay(jobs, (job) => Date.parse(job.completedAt), today).map((day) => ({ ...day, key: day.title })),
    [jobs, today],
  );

  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [search]);

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      renderSectionHeader={({ section }) => <SectionLabel title={section.title} style={styles.sectionLabel} />}
      renderItem={({ item: job, index, section }) => (
        <View style={[styles.row, index === 0 && styles.firstRow, index === section.data.length - 1 && styles.lastRow]}>
          <JobRow job={job} hasDayHeading noteExcerpt={findNoteExcerpt(job, search)} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <HistoryFilterBar />
          <HistoryErrorBanner errorCode={errorCode} onRetry={retryPageRequest} />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.placeholder}>
          {isLoading ? <SkeletonList label="Loading older jobs" variant="rows" /> : <EmptyHistory />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {isLoading && jobs.length > 0 && <ActivityIndicator aria-label="Loading older jobs" color={colors.primary} />}
          {/* The header's banner is out of sight at the end of a long list. */}
          {jobs.length >= PAGE_SIZE && <HistoryErrorBanner errorCode={errorCode} onRetry={retryPageRequest} />}
        </View>
      }
      onEndReached={loadMore}
      refreshControl={refreshControl}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  header: { gap: spacing.sm },
  sectionLabel: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  // A day's rows are separate list cells that together draw one card.
  row: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.border, backgroundColor: colors.surface },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card, marginBottom: spacing.xs },
  placeholder: { paddingTop: spacing.lg },
  footer: { paddingTop: spacing.md },
}));
