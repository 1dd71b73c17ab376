import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { ZoneDescription, ZoneThumbnail } from './ZoneRowContent';
import { SHADOWS } from '../../constants/theme';
import { useTranslation } from '../../contexts/LanguageContext';
import type { ZoneSummary } from '../../utils/zoneProgress';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

const ACCESSIBILITY_ACTIONS = ['moveUp', 'moveDown', 'rename', 'delete'] as const;

export type ZoneAction = 'open' | (typeof ACCESSIBILITY_ACTIONS)[number];

interface ZoneRowProps {
  zone: ZoneSummary;
  isEditing: boolean;
  isDragged: boolean;
  onAction: (action: ZoneAction) => void;
  onDragStart: () => void;
}

export function ZoneRow({ zone, isEditing, isDragged, onAction, onDragStart }: ZoneRowProps) {
  const { t } = useTranslation();

  return (
    <View className="px-5 pb-1.5">
      <Card style={isDragged && SHADOWS.floating} className="flex-row items-center">
        {isEditing && (
          <IconButton
            icon="trash"
            size={20}
            color="danger"
            label={t('capture.zone.deleteNamed', { name: zone.name })}
            onPress={() => onAction('delete')}
            className="ml-2.5 bg-danger-tint"
          />
        )}
        <Pressable
          role="button"
          aria-label={isEditing ? t('capture.zone.renameNamed', { name: zone.name }) : undefined}
          accessibilityActions={ACCESSIBILITY_ACTIONS.map((name) => ({
            name,
            label: t(`capture.zone.${name}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            onAction(nativeEvent.actionName as ZoneAction)
          }
          onPress={() => onAction(isEditing ? 'rename' : 'open')}
          onLongPress={onDragStart}
          className={clsx(
            'min-h-16 flex-1 flex-row items-center gap-3 py-1.5 active:opacity-60',
            isEditing ? 'pl-4' : 'pl-2'
          )}>
          {isEditing ? (
            <>
              <Text weight="bold" numberOfLines={2} className="shrink">
                {zone.name}
              </Text>
              <Icon name="pencil" size={17} color="primary" />
            </>
          ) : (
            <>
              <ZoneThumbnail zone={zone} />
              <ZoneDescription zone={zone} />
            </>
          )}
        </Pressable>
        {/* A screen reader reorders through the row's accessibility actions instead. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          onPressIn={onDragStart}
          className="w-11 touch-none items-center justify-center self-stretch">
          <Icon
            name="reorder-two-outline"
            size={24}
            color={isDragged ? 'primary' : 'inputBorder'}
          />
        </Pressable>
      </Card>
    </View>
  );
}
