import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useInvitationResponse } from '../../hooks/useInvitationResponse';
import type { ReceivedInvitation } from '../../types/api';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';

interface InvitationCardProps {
  invitation: ReceivedInvitation;
}

export function InvitationCard({ invitation }: InvitationCardProps) {
  const { t } = useTranslation();
  const { mutate: sendResponse, isPending, variables } = useInvitationResponse(invitation);
  const pendingResponse = isPending ? variables : null;
  const { workspaceName, inviterName } = invitation;

  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row gap-3">
        <IconCircle icon="people" tone="success" size={44} />
        <View className="flex-1">
          <Text role="heading" variant="subheading" numberOfLines={2}>
            {t(workspaceName ? 'team.received.title' : 'team.received.untitled', { workspaceName })}
          </Text>
          <Text variant="label" weight="semibold" color="muted">
            {t('team.received.message', { inviterName })}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          size="small"
          className="flex-1"
          label={t('team.received.decline')}
          isBusy={pendingResponse === 'declined'}
          disabled={pendingResponse === 'accepted'}
          onPress={() => sendResponse('declined')}
        />
        <Button
          size="small"
          className="flex-1"
          label={t('team.received.accept')}
          isBusy={pendingResponse === 'accepted'}
          disabled={pendingResponse === 'declined'}
          onPress={() => sendResponse('accepted')}
        />
      </View>
    </Card>
  );
}
