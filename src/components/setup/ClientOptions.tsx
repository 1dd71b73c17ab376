import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { ReportClient } from '../../types/localReport';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Skeleton } from '../common/Skeleton';

const SKELETON_ROW_COUNT = 3;

interface ClientOptionProps {
  client: ReportClient;
  isSelected: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

export function ClientOption({ client, isSelected, onSelect, onEdit }: ClientOptionProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          title={client.name}
          subtitle={client.email}
          leading={!isCompact && <Avatar name={client.name} />}
          isSelected={isSelected}
          onPress={onSelect}
        />
      </View>
      {isSelected && (
        <IconButton
          icon="create-outline"
          size={22}
          color="muted"
          label={t('clients.editClient')}
          onPress={onEdit}
          className="-mr-2.5"
        />
      )}
    </View>
  );
}

export function ClientOptionsSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-2.5">
          <View className="h-11 w-11 rounded-full bg-border" />
          <View className="flex-1 gap-2.5">
            <View className="h-3.5 w-2/5 rounded-full bg-border" />
            <View className="h-3 w-3/5 rounded-full bg-border" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
