import { useEffect, useState } from 'react';

import { Button } from '../../components/common/Button';
import { GradientHeader } from '../../components/common/GradientHeader';
import { ListSkeleton } from '../../components/common/ListSkeleton';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { PullToRefresh } from '../../components/common/PullToRefresh';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Screen } from '../../components/common/Screen';
import { InviteSheet } from '../../components/team/InviteSheet';
import { SeatSummary } from '../../components/team/SeatSummary';
import { TeamNotice } from '../../components/team/TeamNotice';
import { TeamRoster } from '../../components/team/TeamRoster';
import { TeamUpsell } from '../../components/team/TeamUpsell';
import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import { useTeam } from '../../hooks/useTeam';
import type { TeamResponse } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { countUsedSeats } from '../../utils/team';

export function TeamScreen({ navigation }: ScreenProps<'Team'>) {
  const { t } = useTranslation();
  const { isManager } = useAccount();
  const teamQuery = useTeam();
  const [isInviteVisible, setIsInviteVisible] = useState(false);
  const team = teamQuery.data;

  // Management can be transferred from this phone or from another one.
  useEffect(() => {
    if (!isManager) navigation.popToTop();
  }, [isManager, navigation]);

  function openPlans() {
    setIsInviteVisible(false);
    navigation.navigate('Plans', { reason: 'team_plan_required' });
  }

  function renderTeam(loadedTeam: TeamResponse) {
    if (!loadedTeam.hasTeamPlan && countUsedSeats(loadedTeam) === 1) return <TeamUpsell />;
    return (
      <>
        <TeamNotice team={loadedTeam} onOpenPlans={openPlans} />
        <TeamRoster team={loadedTeam} />
      </>
    );
  }

  const mainAction = team?.hasTeamPlan ? (
    <Button
      icon="person-add"
      label={t('team.invite.title')}
      onPress={() => setIsInviteVisible(true)}
    />
  ) : (
    <Button label={t('team.seePlan')} onPress={openPlans} />
  );

  return (
    <Screen
      header={
        <GradientHeader
          variant={team?.hasTeamPlan ? 'compact' : 'large'}
          title={t('common.menu.Team')}>
          {team?.hasTeamPlan && <SeatSummary team={team} />}
        </GradientHeader>
      }
      refreshControl={<PullToRefresh onRefresh={teamQuery.refetch} />}
      footer={team && mainAction}>
      {team && <OfflineNotice />}
      <QueryBoundary query={teamQuery} skeleton={<ListSkeleton />}>
        {renderTeam}
      </QueryBoundary>
      {team && (
        <InviteSheet
          team={team}
          isVisible={isInviteVisible}
          onClose={() => setIsInviteVisible(false)}
          onOpenPlans={openPlans}
        />
      )}
    </Screen>
  );
}
