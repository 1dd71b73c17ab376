import { StackActions, useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useSheet } from '../../hooks/useSheet';
import { useStartReport } from '../../hooks/useStartReport';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';
import { DeleteDraftSheet } from '../reports/DeleteDraftSheet';

interface DraftMenuProps {
  reportId: string;
  title: string;
  clientName: string;
  linkedReportId: string | undefined;
}

export function DraftMenu({ reportId, title, clientName, linkedReportId }: DraftMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startReport } = useStartReport();
  const { target: sheetName, isVisible, openSheet, closeSheet } = useSheet<'menu' | 'delete'>();

  const openOriginalAction: SheetAction = {
    label: t('capture.editor.openOriginal'),
    icon: 'link',
    onPress: () =>
      navigation.dispatch(StackActions.push('ReportDetail', { reportId: linkedReportId })),
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.actions.more')}
        onPress={() => openSheet('menu')}
      />
      <ActionSheet
        isVisible={isVisible && sheetName === 'menu'}
        title={title}
        onClose={closeSheet}
        actions={[
          {
            label: t('capture.editor.editDetails'),
            description: clientName,
            icon: 'pencil',
            onPress: () => navigation.navigate('DraftDetails', { reportId }),
          },
          {
            label: t('reports.actions.copy'),
            description: t('reports.actions.copyHint'),
            icon: 'copy',
            onPress: () => startReport({ sourceReportId: reportId }),
          },
          ...(linkedReportId ? [openOriginalAction] : []),
          {
            label: t('reports.deleteDraft.confirm'),
            icon: 'trash',
            isDestructive: true,
            onPress: () => openSheet('delete'),
          },
        ]}
      />
      <DeleteDraftSheet
        reportId={reportId}
        isVisible={isVisible && sheetName === 'delete'}
        onClose={closeSheet}
      />
    </>
  );
}
