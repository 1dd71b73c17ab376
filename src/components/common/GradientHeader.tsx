import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientFill } from './GradientFill';
import { IconButton } from './IconButton';
import { LightStatusBar } from './LightStatusBar';
import { Text } from './Text';
import { useDrawer } from '../../contexts/DrawerContext';
import { useTranslation } from '../../contexts/LanguageContext';
import { SilhouettesIllustration } from '../illustrations/SilhouettesIllustration';

interface GradientHeaderProps extends PropsWithChildren {
  title: string;
  /** `compact` puts the title beside the menu button and omits the silhouettes. */
  variant?: 'large' | 'compact';
  trailing?: ReactNode;
  /** Replaces the menu button with a back button. */
  onBack?: () => void;
}

/** The header of the screens that the drawer menu opens. `children` go below the title. */
export function GradientHeader({
  title,
  variant = 'large',
  trailing,
  onBack,
  children,
}: GradientHeaderProps) {
  const { t } = useTranslation();
  const { openDrawer } = useDrawer();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={{ paddingTop: insets.top }}
      className="overflow-hidden rounded-b-header bg-gradient-start">
      <GradientFill />
      <LightStatusBar />
      <View className="min-h-[52px] flex-row items-center gap-3 pl-2.5 pr-5">
        <IconButton
          icon={onBack ? 'chevron-back' : 'menu'}
          size={28}
          color="white"
          label={t(onBack ? 'common.actions.back' : 'common.actions.openMenu')}
          onPress={onBack ?? openDrawer}
        />
        <View className="flex-1">
          {variant === 'compact' && (
            <Text role="heading" variant="heading" color="white" numberOfLines={1}>
              {title}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {variant === 'large' && (
        <View className={children ? 'px-5 pb-4 pt-1' : 'px-5 pb-8 pt-1'}>
          <View className="absolute bottom-0 right-10">
            <SilhouettesIllustration width={124} />
          </View>
          <Text role="heading" variant="title" color="white">
            {title}
          </Text>
        </View>
      )}
      {!!children && <View className="px-5 pb-5">{children}</View>}
    </View>
  );
}
