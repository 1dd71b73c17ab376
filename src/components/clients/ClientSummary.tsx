import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { ClientBookEntry } from '../../utils/clientBook';
import { buildMailUrl, buildPhoneUrl } from '../../utils/contactUrls';
import { Avatar } from '../common/Avatar';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

interface ClientSummaryProps {
  client: ClientBookEntry;
}

export function ClientSummary({ client }: ClientSummaryProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { name, email, phone, notes, isLocal } = client;

  return (
    <View className="gap-3 pb-1 pt-1">
      <View className="items-center gap-2 pb-1">
        <Avatar name={name} size="large" />
        <Text role="heading" variant="heading" className="text-center">
          {name}
        </Text>
      </View>
      {isLocal && (
        <Banner
          tone="primary"
          icon="phone-portrait-outline"
          title={t('clients.detail.local')}
          message={t('clients.detail.localMessage')}
        />
      )}
      <ListCard>
        <ListRow
          title={t('clients.detail.mail')}
          subtitle={email}
          leading={<IconCircle icon="mail" />}
          onPress={() => openUrl(buildMailUrl(email))}
        />
        {!!phone && (
          <ListRow
            title={t('clients.detail.call')}
            subtitle={phone}
            leading={<IconCircle icon="call" tone="success" />}
            onPress={() => openUrl(buildPhoneUrl(phone))}
          />
        )}
      </ListCard>
      {!!notes && (
        <Card className="gap-1 p-3.5">
          <Text variant="label" color="muted">
            {t('clients.detail.notes')}
          </Text>
          <Text selectable>{notes}</Text>
        </Card>
      )}
      <Text role="heading" variant="heading" className="mt-2">
        {t('clients.detail.reports')}
      </Text>
    </View>
  );
}
