import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';

import { AddZoneRow } from './AddZoneRow';
import { RenameZoneSheet } from './RenameZoneSheet';
import { ZoneRow, type ZoneAction } from './ZoneRow';
import { useTranslation } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useSheet } from '../../hooks/useSheet';
import { useDeleteZone } from '../../hooks/useZone';
import type { ZoneSummary } from '../../utils/zoneProgress';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

// Outside a drag, the list's pan gesture must yield to scrolling and to the back gesture.
const ACTIVATION_DISTANCES = { idle: 20, dragging: 1 };

interface ZoneListProps {
  reportId: string;
  title: string;
  zones: ZoneSummary[];
  onAddZone: () => void;
}

export function ZoneList({ reportId, title, zones, onAddZone }: ZoneListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { moveZone } = useDraftEditor(reportId);
  const deleteZone = useDeleteZone(reportId);
  const { target: renamedZoneId, isVisible, openSheet, closeSheet } = useSheet<string>();
  const [isEditing, setIsEditing] = useState(false);
  const [isDragging, setIsDragging] = useState(false);

  const renderZone = useCallback(
    ({ item: zone, getIndex, drag, isActive }: RenderItemParams<ZoneSummary>) => {
      const moveBy = (offset: number) => moveZone(zone.id, (getIndex() ?? 0) + offset);
      const handlers: Record<ZoneAction, () => void> = {
        open: () => navigation.navigate('ZoneCapture', { reportId, zoneId: zone.id }),
        moveUp: () => moveBy(-1),
        moveDown: () => moveBy(1),
        rename: () => openSheet(zone.id),
        delete: () => deleteZone(zone),
      };
      return (
        <ZoneRow
          zone={zone}
          isEditing={isEditing}
          isDragged={isActive}
          onAction={(action) => handlers[action]()}
          onDragStart={drag}
        />
      );
    },
    [reportId, isEditing, navigation, moveZone, openSheet, deleteZone]
  );

  function finishDrag({ from, to }: DragEndParams<ZoneSummary>) {
    setIsDragging(false);
    if (from === to) return;
    moveZone(zones[from].id, to);
    haptics.playImpact();
  }

  return (
    <>
      <View className="-mt-1 flex-row items-center pl-5 pr-1">
        <Text role="heading" variant="label" color="muted" className="flex-1">
          {title}
        </Text>
        <Button
          variant="ghost"
          size="small"
          icon={isEditing ? 'checkmark' : 'create-outline'}
          label={t(isEditing ? 'common.actions.done' : 'common.actions.edit')}
          onPress={() => setIsEditing(!isEditing)}
        />
      </View>
      <DraggableFlatList
        testID="zone-list"
        data={zones}
        keyExtractor={({ id }) => id}
        renderItem={renderZone}
        activationDistance={ACTIVATION_DISTANCES[isDragging ? 'dragging' : 'idle']}
        onDragBegin={() => setIsDragging(true)}
        onDragEnd={finishDrag}
        ListFooterComponent={<AddZoneRow zoneCount={zones.length} onPress={onAddZone} />}
        containerStyle={styles.list}
        style={styles.list}
      />
      {!!renamedZoneId && (
        <RenameZoneSheet
          key={renamedZoneId}
          reportId={reportId}
          zoneId={renamedZoneId}
          isVisible={isVisible}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
