import { Pressable, View } from 'react-native';

import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { useTranslation } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useIsStoreBusy, useRestorePurchases } from '../../hooks/usePurchases';
import type { BillingStore } from '../../types/billing';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

interface PlanLinksProps {
  /** The store that bills the current subscription. */
  store: BillingStore | null;
}

export function PlanLinks({ store }: PlanLinksProps) {
  const { t } = useTranslation();
  const { billing, termsUrl, privacyUrl } = useServices();
  const openUrl = useOpenUrl();
  const restoration = useRestorePurchases();
  const isStoreBusy = useIsStoreBusy();

  function renderLink(label: string, url: string) {
    return (
      <Pressable
        role="link"
        onPress={() => openUrl(url)}
        className="min-h-11 justify-center px-3 active:opacity-60">
        <Text variant="label" weight="semibold" color="muted" className="underline">
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className="-mt-1.5 items-center">
      <View className="-mx-4 flex-row flex-wrap justify-center">
        {billing.isSupported && (
          <Button
            variant="ghost"
            size="small"
            label={t('plans.actions.restore')}
            isBusy={restoration.isPending}
            disabled={isStoreBusy && !restoration.isPending}
            onPress={restoration.mutate}
          />
        )}
        {store && <ManageSubscriptionButton store={store} />}
      </View>
      {billing.isSupported && (
        <Text variant="label" weight="semibold" color="muted" className="text-center">
          {t('plans.legal.renewal')}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-center">
        {renderLink(t('plans.legal.terms'), termsUrl)}
        {renderLink(t('plans.legal.privacy'), privacyUrl)}
      </View>
    </View>
  );
}
