import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useCreditGuard } from '../../hooks/useCreditGuard';
import { useCreateLinkedDraft } from '../../hooks/useDraftMutations';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocalReports } from '../../hooks/useLocalReports';
import type { LaterStage } from '../../utils/reportStages';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { Spinner } from '../common/Spinner';

const STAGE_ICONS = { move_out: 'exit-outline', return: 'arrow-undo' } as const;

interface FollowUpRowProps {
  reportId: string;
  stage: LaterStage;
}

/** Starts the report's move-out or return draft, or reopens the one that this phone already has. */
export function FollowUpRow({ reportId, stage }: FollowUpRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const { runWithCredit, isCheckingCredit } = useCreditGuard();
  const draftCreation = useCreateLinkedDraft();
  const draftId = useLocalReports(
    (reports) =>
      reports.find(
        ({ status, linkedReport }) => status === 'draft' && linkedReport?.id === reportId
      )?.id
  );
  const action = draftId ? 'resume' : 'start';
  const isBusy = isCheckingCredit || draftCreation.isPending;

  function openDraft(id: string) {
    navigation.navigate('ZonesEditor', { reportId: id });
  }

  function openOrCreateDraft() {
    if (isBusy) return;
    if (draftId) return openDraft(draftId);
    runWithCredit(() =>
      draftCreation.mutate(reportId, {
        onSuccess: (draft) => openDraft(draft.id),
        onError: showErrorToast,
      })
    );
  }

  return (
    <ListRow
      title={t(`reports.followUp.${stage}.${action}`)}
      titleColor="primary"
      subtitle={t(isBusy ? 'reports.followUp.downloading' : `reports.followUp.${action}Hint`)}
      leading={<IconCircle icon={STAGE_ICONS[stage]} />}
      trailing={isBusy && <Spinner />}
      hasChevron={!isBusy}
      onPress={openOrCreateDraft}
    />
  );
}
