import { useTranslation } from '../../contexts/LanguageContext';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

interface ExistingClientBannerProps {
  clientName: string;
  actionLabel: string;
  onPress: () => void;
}

/** Offers the client who already has the address being typed. */
export function ExistingClientBanner({
  clientName,
  actionLabel,
  onPress,
}: ExistingClientBannerProps) {
  const { t } = useTranslation();

  return (
    <Banner
      tone="primary"
      icon="person-circle"
      title={t('clients.existing.title')}
      message={t('clients.existing.message', { name: clientName })}>
      <Button size="small" label={actionLabel} onPress={onPress} />
    </Banner>
  );
}
