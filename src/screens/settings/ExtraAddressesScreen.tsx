import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { ListSkeleton } from '../../components/common/ListSkeleton';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Text } from '../../components/common/Text';
import { AddAddressSheet } from '../../components/settings/AddAddressSheet';
import { ExtraAddressList } from '../../components/settings/ExtraAddressList';
import { MAX_EXTRA_ADDRESSES } from '../../constants/limits';
import { useTranslation } from '../../contexts/LanguageContext';
import { useWorkspaceSettings } from '../../hooks/useWorkspaceSettings';

export function ExtraAddressesScreen() {
  const { t } = useTranslation();
  const settingsQuery = useWorkspaceSettings();
  const [isAdding, setIsAdding] = useState(false);
  const addresses = settingsQuery.data?.extraAddresses ?? [];
  const isAtLimit = addresses.length >= MAX_EXTRA_ADDRESSES;

  return (
    <Screen
      header={<ScreenHeader title={t('settings.extraAddresses.title')} />}
      footer={
        settingsQuery.data && (
          <>
            {isAtLimit && (
              <Text variant="caption" color="muted" className="text-center">
                {t('settings.extraAddresses.limitReached', { limit: MAX_EXTRA_ADDRESSES })}
              </Text>
            )}
            <Button
              icon="add"
              label={t('settings.extraAddresses.add')}
              disabled={isAtLimit}
              onPress={() => setIsAdding(true)}
            />
          </>
        )
      }>
      {settingsQuery.data && <OfflineNotice />}
      <QueryBoundary query={settingsQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {({ extraAddresses }) => <ExtraAddressList addresses={extraAddresses} />}
      </QueryBoundary>
      <AddAddressSheet
        isVisible={isAdding}
        existingAddresses={addresses}
        onClose={() => setIsAdding(false)}
      />
    </Screen>
  );
}
