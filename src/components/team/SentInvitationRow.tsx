import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import type { TeamChange } from '../../hooks/useTeam';
import type { SentInvitation } from '../../types/api';
import { formatDayAndMonth } from '../../utils/dates';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';

interface SentInvitationRowProps {
  invitation: SentInvitation;
  onChangeRequest: (change: TeamChange) => void;
}

export function SentInvitationRow({ invitation, onChangeRequest }: SentInvitationRowProps) {
  const { t, language } = useTranslation();
  const { id, email, expiresAt } = invitation;

  return (
    <View className="flex-row items-center gap-3 py-3">
      <IconCircle icon="mail-outline" tone="warning" size={44} />
      <View className="flex-1 gap-1.5">
        <Text variant="label" numberOfLines={2}>
          {email}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Badge label={t('team.statuses.invited')} tone="warning" />
          <Text variant="caption" color="muted">
            {t('team.expires', { date: formatDayAndMonth(expiresAt, language) })}
          </Text>
        </View>
      </View>
      <IconButton
        icon="close-circle-outline"
        color="muted"
        className="-mx-2"
        label={t('team.cancelInvitation.action', { name: email })}
        onPress={() =>
          onChangeRequest({ type: 'cancelInvitation', targetId: id, targetName: email })
        }
      />
    </View>
  );
}
