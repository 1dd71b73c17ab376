import { clsx } from 'clsx';
import { View } from 'react-native';

import { SceneIllustration, type SceneName } from './SceneIllustration';
import { SignatureIllustration } from './SignatureIllustration';
import { SHADOWS } from '../../constants/theme';
import { useTranslation } from '../../contexts/LanguageContext';
import type { Condition } from '../../types/api';
import { ConditionBadge } from '../common/ConditionBadge';
import { StatusBadge } from '../common/StatusBadge';
import { Text } from '../common/Text';

const CANVAS_SIZE = { width: 390, height: 310 };

interface ZoneCardProps {
  scene: SceneName;
  condition: Condition;
  className: string;
}

function ZoneCard({ scene, condition, className }: ZoneCardProps) {
  const { t } = useTranslation();

  return (
    <View
      style={SHADOWS.floating}
      className={clsx('absolute w-44 gap-2 rounded-card bg-surface p-2', className)}>
      <SceneIllustration scene={scene} />
      {condition === 'damaged' && (
        <View className="absolute left-[64px] top-[68px] rounded-full border border-white">
          <View className="h-[30px] w-[30px] rounded-full border-[3px] border-marker" />
        </View>
      )}
      <View className="flex-row items-center gap-1">
        <Text
          variant="caption"
          weight="extrabold"
          numberOfLines={1}
          allowFontScaling={false}
          className="flex-1">
          {t(`auth.welcome.scenes.${scene}`)}
        </Text>
        <ConditionBadge condition={condition} />
      </View>
    </View>
  );
}

interface WelcomeIllustrationProps {
  width: number;
  height: number;
}

/** Scaled to fit `width` and `height`, and positioned by its parent's alignment. */
export function WelcomeIllustration({ width, height }: WelcomeIllustrationProps) {
  const scale = Math.min(width / CANVAS_SIZE.width, height / CANVAS_SIZE.height);

  return (
    <View aria-hidden style={{ ...CANVAS_SIZE, position: 'absolute', transform: [{ scale }] }}>
      <ZoneCard scene="livingRoom" condition="good" className="left-4 top-4 rotate-[-5deg]" />
      <ZoneCard scene="vehicle" condition="damaged" className="right-3.5 top-14 rotate-[5deg]" />
      <View
        style={SHADOWS.floating}
        className="absolute left-16 top-[228px] flex-row items-center gap-5 rounded-card bg-surface py-2.5 pl-6 pr-4">
        <SignatureIllustration width={112} />
        <StatusBadge status="sent" />
      </View>
    </View>
  );
}
