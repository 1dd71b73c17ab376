import { View } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import { useCreditBalance } from '../../hooks/useCreditBalance';
import type { PlanStatus } from '../../types/api';
import { formatDayAndMonth } from '../../utils/dates';
import { getPlanUsage } from '../../utils/planUsage';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

interface PlanSummaryProps {
  planStatus: PlanStatus;
}

export function PlanSummary({ planStatus }: PlanSummaryProps) {
  const { t, language } = useTranslation();
  const { isManager } = useAccount();
  const reservedCount = useCreditBalance()?.reservedCreditCount ?? 0;
  const { heldCreditCount, periodUsedCount } = getPlanUsage(planStatus, reservedCount);
  const { plan, hasSeat, isUnlimited, periodEnd, willRenew } = planStatus;
  const allowance = hasSeat ? planStatus.periodAllowance : null;
  const tags = [
    plan === 'team' && t('plans.seats.count', { count: planStatus.seatLimit }),
    plan === 'pro' && isUnlimited && t('plans.summary.unlimited'),
    hasSeat && heldCreditCount > 0 && t('plans.summary.extraCredits', { count: heldCreditCount }),
    !isUnlimited && reservedCount > 0 && t('plans.summary.reserved', { count: reservedCount }),
  ].filter((tag) => tag !== false);

  function describeUsage(): string {
    if (allowance) return t('plans.summary.used', { count: periodUsedCount, allowance });
    if (isUnlimited) return t('plans.summary.signed', { count: periodUsedCount });
    if (heldCreditCount === 0) return t('plans.summary.noCredit');
    return t('plans.summary.credits', { count: heldCreditCount });
  }

  return (
    <View className="gap-2 pt-1">
      <View>
        <Text variant="label" weight="semibold" color="white">
          {t(isManager ? 'plans.summary.ownPlan' : 'plans.summary.teamPlan')}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text role="heading" variant="title" color="white" className="grow">
            {t(`plans.names.${plan}`)}
          </Text>
          {tags.map((tag) => (
            <View key={tag} className="rounded-full bg-ink/40 px-3 py-1.5">
              <Text variant="caption" weight="extrabold" color="white">
                {tag}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {allowance !== null && (
        <ProgressBar
          variant="onGradient"
          label={describeUsage()}
          fraction={periodUsedCount / allowance}
        />
      )}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" color="white">
          {describeUsage()}
        </Text>
        {periodEnd !== null && (
          <Text variant="label" color="white">
            {t(willRenew ? 'plans.summary.renews' : 'plans.summary.ends', {
              date: formatDayAndMonth(periodEnd, language),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}
