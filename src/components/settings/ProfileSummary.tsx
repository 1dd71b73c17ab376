import { View } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';

export function ProfileSummary() {
  const { displayName, email } = useAccount().account;

  return (
    <View className="flex-row items-center gap-3.5 pt-1">
      <Avatar name={displayName || email} size="medium" variant="white" />
      <View className="flex-1">
        {displayName !== '' && (
          <Text variant="heading" color="white" numberOfLines={2}>
            {displayName}
          </Text>
        )}
        <Text variant="label" weight="semibold" color="white" numberOfLines={2}>
          {email}
        </Text>
      </View>
    </View>
  );
}
