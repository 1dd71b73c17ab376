import { ExtraAddressRow } from './ExtraAddressRow';
import { MAX_EXTRA_ADDRESSES } from '../../constants/limits';
import { useTranslation } from '../../contexts/LanguageContext';
import { EmptyState } from '../common/EmptyState';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { IconIllustration } from '../illustrations/IconIllustration';

interface ExtraAddressListProps {
  addresses: string[];
}

export function ExtraAddressList({ addresses }: ExtraAddressListProps) {
  const { t } = useTranslation();
  const explanation = t('settings.extraAddresses.explanation', { limit: MAX_EXTRA_ADDRESSES });

  if (addresses.length === 0) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="mail-outline" />}
        title={t('settings.extraAddresses.emptyTitle')}
        message={explanation}
      />
    );
  }

  return (
    <>
      <Text color="muted">{explanation}</Text>
      <Section
        title={t('settings.extraAddresses.listTitle', {
          used: addresses.length,
          limit: MAX_EXTRA_ADDRESSES,
        })}>
        <ListCard>
          {addresses.map((address) => (
            <ExtraAddressRow key={address} address={address} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
