import { MemberRow } from './MemberRow';
import { SentInvitationRow } from './SentInvitationRow';
import { TeamChangeSheet } from './TeamChangeSheet';
import { useTranslation } from '../../contexts/LanguageContext';
import { useSheet } from '../../hooks/useSheet';
import type { TeamChange } from '../../hooks/useTeam';
import type { TeamResponse } from '../../types/api';
import { countUsedSeats } from '../../utils/team';
import { EmptyState } from '../common/EmptyState';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';
import { TeamIllustration } from '../illustrations/TeamIllustration';

interface TeamRosterProps {
  team: TeamResponse;
}

export function TeamRoster({ team }: TeamRosterProps) {
  const { t } = useTranslation();
  const { target: change, isVisible, openSheet, closeSheet } = useSheet<TeamChange>();

  return (
    <>
      <Section title={t('team.members')}>
        <ListCard>
          {team.members.map((member) => (
            <MemberRow key={member.id} member={member} onChangeRequest={openSheet} />
          ))}
        </ListCard>
      </Section>
      {team.invitations.length > 0 && (
        <Section title={t('team.invitations')}>
          <ListCard>
            {team.invitations.map((invitation) => (
              <SentInvitationRow
                key={invitation.id}
                invitation={invitation}
                onChangeRequest={openSheet}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {countUsedSeats(team) === 1 && (
        <EmptyState
          illustration={<TeamIllustration />}
          title={t('team.firstInvitation.title')}
          message={t('team.firstInvitation.message')}
        />
      )}
      {change && <TeamChangeSheet change={change} isVisible={isVisible} onClose={closeSheet} />}
    </>
  );
}
