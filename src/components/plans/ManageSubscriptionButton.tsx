import { useTranslation } from '../../contexts/LanguageContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { BillingStore } from '../../types/billing';
import { Button } from '../common/Button';

const SUBSCRIPTION_PAGE_URLS: Record<BillingStore, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

interface ManageSubscriptionButtonProps {
  store: BillingStore;
}

export function ManageSubscriptionButton({ store }: ManageSubscriptionButtonProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Button
      variant="ghost"
      size="small"
      trailingIcon="open-outline"
      label={t('plans.actions.manage')}
      onPress={() => openUrl(SUBSCRIPTION_PAGE_URLS[store])}
    />
  );
}
