import { Banner } from './Banner';
import { useTranslation } from '../../contexts/LanguageContext';
import { useIsOnline } from '../../contexts/useIsOnline';

export function OfflineNotice() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.offline.title')}
      message={t('common.offline.message')}
    />
  );
}
