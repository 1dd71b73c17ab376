import { View } from 'react-native';

import { SceneIllustration } from './SceneIllustration';
import { SignatureIllustration } from './SignatureIllustration';
import { SHADOWS } from '../../constants/theme';
import { GradientFill } from '../common/GradientFill';
import { Icon } from '../common/Icon';

export function ReportIllustration() {
  return (
    <View
      aria-hidden
      className="h-[200px] w-[200px] items-center justify-center rounded-full bg-primary-tint">
      <View className="w-[116px] -rotate-6 gap-1.5 rounded-card border border-border bg-surface p-2.5">
        <SceneIllustration scene="vehicle" />
        <View className="mt-1 h-1.5 rounded-full bg-border" />
        <View className="h-1.5 w-3/5 rounded-full bg-border" />
        <View className="items-center py-1.5">
          <SignatureIllustration width={70} />
        </View>
      </View>
      <View
        style={SHADOWS.button}
        className="absolute bottom-3 right-3 h-14 w-14 items-center justify-center rounded-full">
        <GradientFill borderRadius={28} />
        <Icon name="camera" size={26} color="white" />
      </View>
    </View>
  );
}
