import { StackActions, useNavigation } from '@react-navigation/native';

import { RenameZoneSheet } from './RenameZoneSheet';
import { useTranslation } from '../../contexts/LanguageContext';
import { useSheet } from '../../hooks/useSheet';
import { useDeleteZone, type ZoneReference } from '../../hooks/useZone';
import { ActionSheet } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';

interface ZoneMenuProps extends ZoneReference {
  name: string;
}

export function ZoneMenu({ reportId, zoneId, name }: ZoneMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteZone = useDeleteZone(reportId);
  const { target: sheetName, isVisible, openSheet, closeSheet } = useSheet<'menu' | 'rename'>();

  function deleteCurrentZone() {
    navigation.dispatch(StackActions.popTo('ZonesEditor', { reportId }));
    deleteZone({ id: zoneId, name });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.actions.more')}
        onPress={() => openSheet('menu')}
      />
      <ActionSheet
        isVisible={isVisible && sheetName === 'menu'}
        title={name}
        onClose={closeSheet}
        actions={[
          {
            label: t('capture.zone.rename'),
            icon: 'pencil',
            onPress: () => openSheet('rename'),
          },
          {
            label: t('capture.zone.delete'),
            icon: 'trash',
            isDestructive: true,
            onPress: deleteCurrentZone,
          },
        ]}
      />
      <RenameZoneSheet
        reportId={reportId}
        zoneId={zoneId}
        isVisible={isVisible && sheetName === 'rename'}
        onClose={closeSheet}
      />
    </>
  );
}
