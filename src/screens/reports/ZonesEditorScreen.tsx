import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ReportFieldChips } from '../../components/fields/ReportFieldChips';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { AddZonesSheet } from '../../components/zones/AddZonesSheet';
import { DraftMenu } from '../../components/zones/DraftMenu';
import { EditorActions } from '../../components/zones/EditorActions';
import { ZoneList } from '../../components/zones/ZoneList';
import { useTranslation } from '../../contexts/LanguageContext';
import { useDraft } from '../../hooks/useLocalReports';
import type { ScreenProps } from '../../types/navigation';
import { formatShortDate } from '../../utils/dates';
import { summarizeZones } from '../../utils/zoneProgress';

export function ZonesEditorScreen({ route }: ScreenProps<'ZonesEditor'>) {
  const { reportId } = route.params;
  const { t, language } = useTranslation();
  const [isAddingZones, setIsAddingZones] = useState(false);
  const zones = useDraft(reportId, summarizeZones);
  const draft = useDraft(reportId, ({ subject, client, linkedReport }) => ({
    subject,
    clientName: client.name,
    linkedReportId: linkedReport?.id,
    linkedSignedAt: linkedReport?.signedAt,
  }));
  if (!draft || !zones) return <Screen />;

  const hasZones = zones.length > 0;
  const title = draft.subject.trim() || t('capture.editor.untitled');
  const doneCount = zones.filter((zone) => zone.isInspected).length;
  const listTitle = draft.linkedSignedAt
    ? t('capture.editor.comparedWith', { date: formatShortDate(draft.linkedSignedAt, language) })
    : t('capture.editor.zones');
  const startAddingZones = () => setIsAddingZones(true);

  return (
    <>
      <Screen
        isScrollable={!hasZones}
        header={
          <ScreenHeader
            step="zones"
            title={title}
            subtitle={
              hasZones
                ? t('capture.editor.progress', { doneCount, count: zones.length })
                : draft.clientName
            }
            trailing={
              <DraftMenu
                reportId={reportId}
                title={title}
                clientName={draft.clientName}
                linkedReportId={draft.linkedReportId}
              />
            }
          />
        }
        footer={
          hasZones ? (
            <EditorActions reportId={reportId} zones={zones} />
          ) : (
            <Button icon="add" label={t('capture.zone.add')} onPress={startAddingZones} />
          )
        }>
        <View className={hasZones ? 'px-5 pt-2' : '-mt-1'}>
          <ReportFieldChips reportId={reportId} isWrapped={!hasZones} />
        </View>
        {hasZones ? (
          <ZoneList
            reportId={reportId}
            title={listTitle}
            zones={zones}
            onAddZone={startAddingZones}
          />
        ) : (
          <EmptyState
            illustration={<IconIllustration icon="layers" />}
            title={t('capture.editor.emptyTitle')}
            message={t('capture.editor.emptyMessage')}
          />
        )}
      </Screen>
      <AddZonesSheet
        reportId={reportId}
        isVisible={isAddingZones}
        onClose={() => setIsAddingZones(false)}
      />
    </>
  );
}
