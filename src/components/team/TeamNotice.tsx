import { useTranslation } from '../../contexts/LanguageContext';
import type { TeamResponse } from '../../types/api';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

interface TeamNoticeProps {
  team: TeamResponse;
  onOpenPlans: () => void;
}

export function TeamNotice({ team, onOpenPlans }: TeamNoticeProps) {
  const { t } = useTranslation();
  const unseatedCount = team.members.filter(({ hasSeat }) => !hasSeat).length;
  const cause = team.hasTeamPlan ? 'unseated' : 'lapsed';
  if (team.hasTeamPlan && unseatedCount === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      title={t(`team.notices.${cause}.title`, { count: unseatedCount })}
      message={t(`team.notices.${cause}.message`)}>
      {team.hasTeamPlan && (
        <Button size="small" label={t('plans.seats.add')} onPress={onOpenPlans} />
      )}
    </Banner>
  );
}
