import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { LightStatusBar } from './LightStatusBar';
import { StepProgress, type ReportStep } from './StepProgress';
import { Text } from './Text';
import { useTranslation } from '../../contexts/LanguageContext';

const VARIANT_STYLES = {
  default: { icon: 'chevron-back', action: 'back', color: 'foreground', subtitleColor: 'muted' },
  onBlack: { icon: 'close', action: 'close', color: 'white', subtitleColor: 'white' },
} as const;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  step?: ReportStep;
  variant?: keyof typeof VARIANT_STYLES;
  /** One IconButton. */
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  step,
  variant = 'default',
  trailing,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { icon, action, color, subtitleColor } = VARIANT_STYLES[variant];

  return (
    <View style={{ paddingTop: insets.top }}>
      {variant === 'onBlack' && <LightStatusBar />}
      <View className="min-h-14 flex-row items-center gap-1 px-3 py-1.5">
        <IconButton
          icon={icon}
          size={26}
          color={color}
          label={t(`common.actions.${action}`)}
          onPress={navigation.goBack}
        />
        <View className="flex-1">
          <Text
            role="heading"
            variant="subheading"
            color={color}
            numberOfLines={1}
            className="text-center">
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color={subtitleColor} numberOfLines={1} className="text-center">
              {subtitle}
            </Text>
          )}
        </View>
        <View className="w-11">{trailing}</View>
      </View>
      {step && <StepProgress step={step} />}
    </View>
  );
}
