import { View } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import type { DeliveryResponse } from '../../types/api';
import { Badge } from '../common/Badge';
import { Text } from '../common/Text';

const STATE_APPEARANCES = {
  queued: { tone: 'warning', icon: 'time' },
  sent: { tone: 'success', icon: 'checkmark-done' },
  bounced: { tone: 'danger', icon: 'close-circle' },
  unsent: { tone: 'muted' },
} as const;

interface RecipientRowProps {
  delivery: DeliveryResponse;
  /** The queued deliveries of a failed report wait for Resend. */
  hasReportFailed: boolean;
}

export function RecipientRow({ delivery, hasReportFailed }: RecipientRowProps) {
  const { t } = useTranslation();
  const { account } = useAccount();
  const { email, kind } = delivery;
  const state = hasReportFailed && delivery.state === 'queued' ? 'unsent' : delivery.state;
  const isBounced = state === 'bounced';
  const kindLabel = t(
    email === account.email ? 'reports.recipients.currentUser' : `reports.recipients.kinds.${kind}`
  );

  return (
    // The address has a line of its own: truncating it would hide a typing error.
    <View accessible className="py-2.5">
      <Text weight="bold" color={isBounced ? 'danger' : 'foreground'}>
        {email}
      </Text>
      <View className="flex-row items-center gap-2">
        <Text variant="caption" color="muted" className="flex-1">
          {isBounced ? `${kindLabel} · ${t('reports.recipients.bounceReason')}` : kindLabel}
        </Text>
        <Badge label={t(`reports.recipients.states.${state}`)} {...STATE_APPEARANCES[state]} />
      </View>
    </View>
  );
}
