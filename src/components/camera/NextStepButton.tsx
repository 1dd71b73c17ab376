import { StackActions, CommonActions, useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import type { ZonePosition } from '../../utils/zoneProgress';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface NextStepButtonProps extends Pick<ZonePosition, 'nextZone'> {
  reportId: string;
}

/** Moves the camera to the next zone, or opens Review after the last. */
export function NextStepButton({ reportId, nextZone }: NextStepButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const color = nextZone ? 'white' : 'ink';
  const action = nextZone
    ? CommonActions.setParams({ zoneId: nextZone.id })
    : StackActions.replace('Review', { reportId });

  return (
    <Pressable
      role="button"
      aria-label={
        nextZone ? t('capture.zone.next', { name: nextZone.name }) : t('capture.editor.review')
      }
      onPress={() => navigation.dispatch(action)}
      className={clsx(
        'min-h-12 w-full max-w-[116px] flex-row items-center justify-center gap-1 rounded-full pl-3 pr-2 active:opacity-70',
        nextZone ? 'bg-white/15' : 'bg-accent'
      )}>
      <Text
        variant="label"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className="shrink text-center">
        {nextZone?.name ?? t('capture.editor.review')}
      </Text>
      <Icon name="arrow-forward" size={17} color={color} />
    </Pressable>
  );
}
