import { useState } from 'react';

import { MemberRow } from './MemberRow';
import { SentInvitationRow } from './SentInvitationRow';
import { TeamChangeSheet } from './TeamChangeSheet';
import { useTranslation } from '../../contexts/LanguageContext';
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
  // The change outlives `isVisible`, so that the sheet keeps its text while it slides out.
  const [confirmation, setConfirmation] = useState<{ change: TeamChange; isVisible: boolean }>();
  const requestChange = (change: TeamChange) => setConfirmation({ change, isVisible: true });

  return (
    <>
      <Section title={t('team.members')}>
        <ListCard>
          {team.members.map((member) => (
            <MemberRow key={member.id} member={member} onChangeRequest={requestChange} />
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
                onChangeRequest={requestChange}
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
      {confirmation && (
        <TeamChangeSheet
          {...confirmation}
          onClose={() => setConfirmation({ ...confirmation, isVisible: false })}
        />
      )}
    </>
  );
}
