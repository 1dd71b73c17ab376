import { View } from 'react-native';

import type { IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';

interface SignInIntroProps {
  icon: IconName;
  title: string;
  message: string;
  email: string;
}

export function SignInIntro({ icon, title, message, email }: SignInIntroProps) {
  return (
    <View className="pb-2">
      <IconCircle icon={icon} size={64} />
      <Text role="heading" variant="title" className="mb-2 mt-4">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
      <Text weight="extrabold">{email}</Text>
    </View>
  );
}
