import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useLogoLink } from '../../hooks/useWorkspaceSettings';
import { toMediaSource } from '../../utils/mediaSource';
import { GradientFill } from '../common/GradientFill';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const LOGO_HEIGHT = 56;

interface LogoImageProps {
  logoKey: string;
}

function LogoImage({ logoKey }: LogoImageProps) {
  const { t } = useTranslation();
  const { data: link } = useLogoLink(logoKey);
  const [aspectRatio, setAspectRatio] = useState(1);
  if (!link) return <LogoPlaceholder />;

  return (
    <Image
      source={toMediaSource(link)}
      accessible
      accessibilityLabel={t('settings.company.logo')}
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={{ height: LOGO_HEIGHT, width: LOGO_HEIGHT * aspectRatio, maxWidth: '40%' }}
    />
  );
}

function LogoPlaceholder() {
  return (
    <View className="h-14 w-14 items-center justify-center rounded-input border border-dashed border-input-border">
      <Icon name="image-outline" color="inkMuted" />
    </View>
  );
}

interface LetterheadPreviewProps {
  name: string;
  address: string;
  logoKey: string | null;
}

/** The top of a PDF page, which is white in both themes. */
export function LetterheadPreview({ name, address, logoKey }: LetterheadPreviewProps) {
  const { t } = useTranslation();

  return (
    <View className="overflow-hidden rounded-card border border-border bg-primary-tint px-4 pt-4">
      <View className="gap-3.5 rounded-t-lg bg-white p-4">
        <View className="flex-row items-center gap-3">
          {logoKey ? <LogoImage logoKey={logoKey} /> : <LogoPlaceholder />}
          <View className="flex-1">
            <Text variant="subheading" color={name ? 'ink' : 'inkMuted'} numberOfLines={2}>
              {name || t('settings.company.namePlaceholder')}
            </Text>
            {address !== '' && (
              <Text variant="caption" color="inkMuted" numberOfLines={3}>
                {address}
              </Text>
            )}
          </View>
        </View>
        <View className="gap-2 rounded-lg p-3.5">
          <GradientFill direction="horizontal" borderRadius={8} />
          <View className="h-1.5 w-2/5 rounded-full bg-white/50" />
          <View className="h-3 w-3/5 rounded-full bg-white/90" />
        </View>
      </View>
    </View>
  );
}
