import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/common/FloatingButton';
import { GradientHeader } from '../../components/common/GradientHeader';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { CreditPill } from '../../components/history/CreditPill';
import { FailedReportsBanner } from '../../components/history/FailedReportsBanner';
import { FilterButton } from '../../components/history/FilterButton';
import { FilterChips } from '../../components/history/FilterChips';
import { HistoryEmptyState } from '../../components/history/HistoryEmptyState';
import { QueueBanner } from '../../components/history/QueueBanner';
import { ReportList } from '../../components/history/ReportList';
import { InvitationCard } from '../../components/team/InvitationCard';
import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import { useHistory } from '../../hooks/useHistory';
import { useHistoryFilters } from '../../hooks/useHistoryFilters';
import { useStartReport } from '../../hooks/useStartReport';

export function HistoryScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { account } = useAccount();
  const { startReport, isCheckingCredit } = useStartReport();
  const { filters, appliedFilters, isFiltered, setFilters } = useHistoryFilters();
  const history = useHistory(appliedFilters);
  const hasItems = history.items.length > 0;
  const canFilter = hasItems || isFiltered || history.pagesQuery.isPending;
  // Each empty state has its own action, which the floating button would cover on a small phone.
  const isEmptyStateVisible = !hasItems && history.pagesQuery.data !== undefined;

  return (
    <Screen
      isScrollable={false}
      header={
        <GradientHeader title={t('common.menu.History')} trailing={<CreditPill />}>
          {canFilter && (
            <SearchField
              value={filters.search ?? ''}
              placeholder={t('history.searchPlaceholder')}
              onChangeText={(search) => setFilters({ ...filters, search })}
              trailing={<FilterButton filters={filters} onFiltersChange={setFilters} />}
            />
          )}
        </GradientHeader>
      }>
      <ReportList
        history={history}
        header={
          <View className="gap-2 pb-2 pt-3">
            {account.invitations.map((invitation) => (
              <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
            <FailedReportsBanner />
            <QueueBanner />
            {canFilter && <FilterChips filters={filters} onFiltersChange={setFilters} />}
          </View>
        }
        emptyState={
          <HistoryEmptyState isFiltered={isFiltered} onClearFilters={() => setFilters({})} />
        }
        paddingBottom={insets.bottom + FLOATING_BUTTON_CLEARANCE}
      />
      {!isEmptyStateVisible && (
        <FloatingButton
          icon="add"
          label={t('common.actions.newReport')}
          isBusy={isCheckingCredit}
          onPress={startReport}
        />
      )}
    </Screen>
  );
}
