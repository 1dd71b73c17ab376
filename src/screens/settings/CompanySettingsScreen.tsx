import { View } from 'react-native';

import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Skeleton } from '../../components/common/Skeleton';
import { CompanyForm } from '../../components/settings/CompanyForm';
import { useTranslation } from '../../contexts/LanguageContext';
import { useWorkspaceSettings } from '../../hooks/useWorkspaceSettings';

function CompanySkeleton() {
  return (
    <Skeleton>
      <View className="gap-3">
        <View className="h-3.5 w-1/2 rounded-full bg-border" />
        <View className="h-44 rounded-card bg-border" />
        <View className="h-11 rounded-full bg-border" />
        <View className="mt-7 h-[52px] rounded-input bg-border" />
        <View className="mt-7 h-[90px] rounded-input bg-border" />
      </View>
    </Skeleton>
  );
}

export function CompanySettingsScreen() {
  const { t } = useTranslation();
  const { data: settings, error, refetch } = useWorkspaceSettings();
  if (settings) return <CompanyForm settings={settings} />;

  return (
    <Screen header={<ScreenHeader title={t('settings.company.title')} />}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <CompanySkeleton />}
    </Screen>
  );
}
