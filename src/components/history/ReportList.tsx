import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { ReportCard } from './ReportCard';
import { ReportListFooter } from './ReportListFooter';
import { useTranslation } from '../../contexts/LanguageContext';
import type { History } from '../../hooks/useHistory';
import { formatDate, getRelativeDay } from '../../utils/dates';
import { groupByDay, type HistoryItem } from '../../utils/historyItems';
import { ListSkeleton } from '../common/ListSkeleton';
import { PullToRefresh } from '../common/PullToRefresh';
import { QueryBoundary } from '../common/QueryBoundary';
import { Text } from '../common/Text';

interface ReportListProps {
  history: History;
  header: ReactElement;
  emptyState: ReactElement;
  paddingBottom: number;
}

export function ReportList({ history, header, emptyState, paddingBottom }: ReportListProps) {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const { items, pagesQuery, refreshHistory } = history;

  function formatDay(timestamp: string) {
    const relativeDay = getRelativeDay(timestamp);
    return relativeDay ? t(`history.days.${relativeDay}`) : formatDate(timestamp, language);
  }

  function openReport({ id, status }: HistoryItem) {
    navigation.navigate(status === 'draft' ? 'ZonesEditor' : 'ReportDetail', { reportId: id });
  }

  function loadNextPage() {
    if (pagesQuery.hasNextPage && !pagesQuery.isFetching && !pagesQuery.isFetchNextPageError) {
      void pagesQuery.fetchNextPage();
    }
  }

  return (
    <SectionList
      sections={groupByDay(items)}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <ReportCard item={item} onPress={() => openReport(item)} />}
      renderSectionHeader={({ section }) => (
        <Text role="heading" variant="label" color="muted" className="pb-2 pt-1">
          {formatDay(section.data[0].timestamp)}
        </Text>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryBoundary query={pagesQuery} skeleton={<ListSkeleton leading="thumbnail" />}>
          {() => emptyState}
        </QueryBoundary>
      }
      ListFooterComponent={items.length > 0 ? <ReportListFooter pagesQuery={pagesQuery} /> : null}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={<PullToRefresh onRefresh={refreshHistory} />}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 20, paddingBottom }}
    />
  );
}
