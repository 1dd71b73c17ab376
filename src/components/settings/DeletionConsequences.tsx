import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { IconCircle } from '../common/IconCircle';
import { ListCard } from '../common/ListCard';
import { Text } from '../common/Text';

const CONSEQUENCES = [
  { name: 'erased', icon: 'trash-outline', tone: 'danger' },
  { name: 'subscription', icon: 'card-outline', tone: 'warning' },
  { name: 'kept', icon: 'people-outline', tone: 'primary' },
] as const;

export function DeletionConsequences() {
  const { t } = useTranslation();

  return (
    <ListCard>
      {CONSEQUENCES.map(({ name, icon, tone }) => (
        <View key={name} accessible className="flex-row gap-3 py-3.5">
          <IconCircle icon={icon} tone={tone} />
          <View className="flex-1">
            <Text weight="bold">{t(`settings.deleteAccount.${name}Title`)}</Text>
            <Text variant="label" weight="semibold" color="muted">
              {t(`settings.deleteAccount.${name}`)}
            </Text>
          </View>
        </View>
      ))}
    </ListCard>
  );
}
