import { View } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import type { TeamResponse } from '../../types/api';
import { countUsedSeats } from '../../utils/team';
import { getWorkspaceName } from '../../utils/workspaceName';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

interface SeatSummaryProps {
  team: TeamResponse;
}

export function SeatSummary({ team }: SeatSummaryProps) {
  const { t } = useTranslation();
  const { workspace } = useAccount();
  const usedSeatCount = countUsedSeats(team);
  const usage = t('team.seatsUsed', { count: usedSeatCount, limit: team.seatLimit });

  return (
    <View className="gap-2 pt-1">
      <Text variant="title" color="white" numberOfLines={1}>
        {getWorkspaceName(workspace, t)}
      </Text>
      <ProgressBar variant="onGradient" label={usage} fraction={usedSeatCount / team.seatLimit} />
      <Text variant="label" color="white">
        {usage}
      </Text>
    </View>
  );
}
