import { useTranslation } from '../../contexts/LanguageContext';
import { EmptyState } from '../common/EmptyState';
import { IconIllustration } from '../illustrations/IconIllustration';
import { TeamIllustration } from '../illustrations/TeamIllustration';

interface MemberPlanStateProps {
  hasSeat: boolean;
}

export function MemberPlanState({ hasSeat }: MemberPlanStateProps) {
  const { t } = useTranslation();
  const state = hasSeat ? 'seated' : 'unseated';

  return (
    <EmptyState
      illustration={
        hasSeat ? <TeamIllustration /> : <IconIllustration icon="person-add" tone="warning" />
      }
      title={t(`plans.member.${state}.title`)}
      message={t(`plans.member.${state}.message`)}
    />
  );
}
