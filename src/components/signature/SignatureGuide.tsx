import { clsx } from 'clsx';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { FIXED_COLORS } from '../../constants/theme';
import { useTranslation } from '../../contexts/LanguageContext';
import { formatDateTime } from '../../utils/dates';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const CLOCK_INTERVAL_MS = 10_000;

interface SignatureGuideProps {
  isHintVisible: boolean;
}

/** The baseline and the current time, behind the ink. */
export function SignatureGuide({ isHintVisible }: SignatureGuideProps) {
  const { t, language } = useTranslation();
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View className="absolute inset-x-6 bottom-4 top-[65%] items-center gap-2">
      {/* iOS draws no dashed border on a single side. */}
      <Svg width="100%" height={2}>
        <Line x1="0" x2="100%" y1={1} y2={1} stroke={FIXED_COLORS.inkMuted} strokeDasharray="3 3" />
      </Svg>
      <Text variant="caption" color="inkMuted" className="grow text-center">
        {formatDateTime(currentTime.toISOString(), language)}
      </Text>
      <View
        className={clsx(
          'flex-row items-center gap-1.5',
          isHintVisible ? 'opacity-100' : 'opacity-0'
        )}>
        <Icon name="pencil" size={15} color="gradientStart" />
        <Text variant="label" color="gradientStart" className="shrink">
          {t('signing.pad.hint')}
        </Text>
      </View>
    </View>
  );
}
