import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ClientPicker, SEARCH_RESULTS_CLEARANCE } from '../../components/setup/ClientPicker';
import { SubjectField } from '../../components/setup/SubjectField';
import { useTranslation } from '../../contexts/LanguageContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useDraft } from '../../hooks/useLocalReports';
import type { ScreenProps } from '../../types/navigation';
import { isBlank } from '../../utils/text';

export function DraftDetailsScreen({ route, navigation }: ScreenProps<'DraftDetails'>) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const { setSubject, setClient } = useDraftEditor(reportId);
  const draft = useDraft(reportId, ({ type, subject, client }) => ({ type, subject, client }));
  if (!draft) return <Screen />;

  return (
    <Screen
      focusedFieldMargin={SEARCH_RESULTS_CLEARANCE}
      header={
        <ScreenHeader
          title={t('capture.setup.detailsTitle')}
          subtitle={t(`common.reportTypes.${draft.type}`)}
        />
      }
      footer={<Button label={t('common.actions.done')} onPress={navigation.goBack} />}>
      <SubjectField
        type={draft.type}
        value={draft.subject}
        isMissing={isBlank(draft.subject)}
        onChangeText={setSubject}
      />
      <ClientPicker value={draft.client} onChange={setClient} />
    </Screen>
  );
}
