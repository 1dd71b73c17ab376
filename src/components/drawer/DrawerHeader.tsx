import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import { getWorkspaceName } from '../../utils/workspaceName';
import { Avatar } from '../common/Avatar';
import { GradientFill } from '../common/GradientFill';
import { Text } from '../common/Text';
import { SilhouettesIllustration } from '../illustrations/SilhouettesIllustration';

export function DrawerHeader() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { account, workspace } = useAccount();
  const userName = account.displayName || account.email;
  const isInTeam = workspace.plan === 'team' || workspace.role === 'member';

  return (
    <View className="bg-gradient-start px-5 pb-6" style={{ paddingTop: insets.top + 24 }}>
      <GradientFill />
      <View className="absolute bottom-0 right-4">
        <SilhouettesIllustration width={88} />
      </View>
      <Avatar name={userName} size="medium" variant="white" />
      <Text variant="heading" color="white" numberOfLines={1} className="mt-3">
        {userName}
      </Text>
      <Text variant="label" color="white" numberOfLines={2}>
        {getWorkspaceName(workspace, t)}
        {isInTeam && ` · ${t(`common.roles.${workspace.role}`)}`}
      </Text>
    </View>
  );
}
