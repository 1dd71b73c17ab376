import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useCreditBalance } from '../../hooks/useCreditBalance';
import { usePlanStatus } from '../../hooks/usePlanStatus';
import type { Translate } from '../../locales';
import type { PlanStatus } from '../../types/api';
import type { CreditBalance } from '../../utils/credits';
import { Text } from '../common/Text';

function describeBalance(balance: CreditBalance, planStatus: PlanStatus, t: Translate): string {
  const count = balance.remainingCreditCount;
  const { periodAllowance, discoveryCreditCount, singleCreditCount } = planStatus;
  if (balance.isUnlimited) return t('history.credits.unlimited');
  if (count === 0) return t('history.credits.none');
  if (planStatus.remainingCreditCount === discoveryCreditCount) return t('history.credits.free');
  if (periodAllowance && discoveryCreditCount + singleCreditCount === 0) {
    return t('history.credits.allowance', { count, allowance: periodAllowance });
  }
  return t('history.credits.held', { count });
}

export function CreditPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balance = useCreditBalance();
  const planStatus = usePlanStatus().data;
  if (!balance || !planStatus) return null;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Plans')}
      className="min-h-11 shrink justify-center active:opacity-60">
      <View className="rounded-full bg-ink/40 px-3 py-1.5">
        <Text variant="caption" weight="extrabold" color="white">
          {describeBalance(balance, planStatus, t)}
        </Text>
      </View>
    </Pressable>
  );
}
