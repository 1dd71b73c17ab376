import { useTranslation } from '../../contexts/LanguageContext';
import { useIsOnline } from '../../contexts/useIsOnline';
import { useCreditBalance } from '../../hooks/useCreditBalance';
import { usePendingPurchasesQuery } from '../../hooks/usePendingPurchases';
import type { PlanStatus } from '../../types/api';
import { formatDayAndMonth } from '../../utils/dates';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

interface PlanNoticeProps {
  planStatus: PlanStatus;
  canPurchase: boolean;
}

/** Shows at most one banner, the most urgent. */
export function PlanNotice({ planStatus, canPurchase }: PlanNoticeProps) {
  const { t, language } = useTranslation();
  const isOnline = useIsOnline();
  const pendingQuery = usePendingPurchasesQuery();
  const hasCredit = useCreditBalance()?.hasCredit ?? true;
  const { expiredPlan, periodEnd, willRenew } = planStatus;

  if (pendingQuery.data?.length) {
    return (
      <Banner
        tone="warning"
        icon="hourglass-outline"
        title={t('plans.notices.pending.title')}
        message={t('plans.notices.pending.message')}>
        <Button
          size="small"
          label={t('common.actions.retry')}
          isBusy={pendingQuery.isFetching}
          onPress={pendingQuery.refetch}
        />
      </Banner>
    );
  }

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t(hasCredit ? 'plans.notices.offline.title' : 'plans.notices.noCredit.title')}
        message={t('plans.notices.offline.message')}
      />
    );
  }

  if (expiredPlan) {
    return (
      <Banner
        tone="warning"
        icon="calendar-outline"
        title={t('plans.notices.expired.title', {
          plan: t(`plans.names.${expiredPlan.plan}`),
          date: formatDayAndMonth(expiredPlan.expiredAt, language),
        })}
        message={t('plans.notices.expired.message')}
      />
    );
  }

  if (hasCredit) return null;

  const advice =
    periodEnd && willRenew
      ? t('plans.notices.noCredit.untilRenewal', { date: formatDayAndMonth(periodEnd, language) })
      : t('plans.notices.noCredit.message');
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      title={t('plans.notices.noCredit.title')}
      message={canPurchase ? advice : undefined}
    />
  );
}
