import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { SEARCH_RESULTS_CLEARANCE } from './ClientPicker';
import { useTranslation } from '../../contexts/LanguageContext';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Skeleton } from '../common/Skeleton';

interface SetupLayoutProps extends PropsWithChildren {
  footer?: ReactNode;
}

export function SetupLayout(screenProps: SetupLayoutProps) {
  const { t } = useTranslation();

  return (
    <Screen
      header={<ScreenHeader title={t('common.actions.newReport')} step="setup" />}
      focusedFieldMargin={SEARCH_RESULTS_CLEARANCE}
      {...screenProps}
    />
  );
}

export function SetupSkeleton() {
  return (
    <SetupLayout>
      <Skeleton>
        <View className="gap-4">
          <View className="h-6 w-3/5 rounded-full bg-border" />
          <View className="h-[90px] flex-row gap-3">
            <View className="flex-1 rounded-card bg-border" />
            <View className="flex-1 rounded-card bg-border" />
            <View className="flex-1 rounded-card bg-border" />
          </View>
          <View className="mt-6 h-[52px] rounded-input bg-border" />
          <View className="mt-6 h-60 rounded-card bg-border" />
        </View>
      </Skeleton>
    </SetupLayout>
  );
}
