import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { RenameZoneSheet } from './RenameZoneSheet';
import { useTranslation } from '../../contexts/LanguageContext';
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
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'rename'>();
  const closeSheet = () => setVisibleSheet(undefined);

  function deleteCurrentZone() {
    navigation.dispatch(StackActions.popTo('ZonesEditor', { reportId }));
    deleteZone({ id: zoneId, name });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.actions.more')}
        onPress={() => setVisibleSheet('menu')}
      />
      <ActionSheet
        isVisible={visibleSheet === 'menu'}
        title={name}
        onClose={closeSheet}
        actions={[
          {
            label: t('capture.zone.rename'),
            icon: 'pencil',
            onPress: () => setVisibleSheet('rename'),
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
        isVisible={visibleSheet === 'rename'}
        onClose={closeSheet}
      />
    </>
  );
}
