import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import type { OfferedPlan } from '../../utils/products';
import { Badge } from '../common/Badge';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';

const PLAN_ICONS = {
  single: 'document-text',
  essential: 'albums',
  pro: 'infinite',
  team: 'people',
} as const;

interface OfferCardProps extends PropsWithChildren {
  plan: OfferedPlan;
  displayPrice: string;
  isCurrent: boolean;
  isSelected: boolean;
  disabled: boolean;
  onSelect: () => void;
}

export function OfferCard({
  plan,
  displayPrice,
  isCurrent,
  isSelected,
  disabled,
  onSelect,
  children,
}: OfferCardProps) {
  const { t } = useTranslation();

  return (
    <View
      className={clsx(
        'rounded-card bg-surface',
        isSelected ? 'border-2 border-primary p-0' : 'border border-border p-px'
      )}>
      <Pressable
        role="radio"
        aria-checked={isSelected}
        disabled={disabled}
        onPress={() => onSelect()}
        className="flex-row items-center gap-3 px-3.5 py-4 active:opacity-60">
        <IconCircle icon={PLAN_ICONS[plan]} size={44} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="subheading">{t(`plans.names.${plan}`)}</Text>
            {isCurrent && <Badge label={t('plans.offers.current')} />}
          </View>
          <Text variant="label" weight="semibold" color="muted">
            {t(`plans.offers.descriptions.${plan}`)}
          </Text>
        </View>
        <View className="items-end">
          <Text variant="subheading">{displayPrice}</Text>
          <Text variant="label" weight="semibold" color="muted">
            {t(plan === 'single' ? 'plans.offers.once' : 'plans.offers.monthly')}
          </Text>
        </View>
      </Pressable>
      {children}
    </View>
  );
}
