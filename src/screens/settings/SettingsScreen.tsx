import Constants from 'expo-constants';
import { View } from 'react-native';

import { GradientHeader } from '../../components/common/GradientHeader';
import { ListCard } from '../../components/common/ListCard';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { LanguageRow } from '../../components/settings/LanguageRow';
import { ProfileSummary } from '../../components/settings/ProfileSummary';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { WorkspaceSection } from '../../components/settings/WorkspaceSection';
import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { ScreenProps } from '../../types/navigation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { account, isManager } = useAccount();
  const { termsUrl, privacyUrl } = useServices();
  const openUrl = useOpenUrl();

  return (
    <Screen
      header={
        <GradientHeader variant="compact" title={t('common.menu.Settings')}>
          <ProfileSummary />
        </GradientHeader>
      }>
      {isManager && <WorkspaceSection />}
      <Section title={t('settings.sections.account')}>
        <ListCard>
          <SettingsRow
            icon="person-outline"
            title={t('settings.profile.title')}
            subtitle={account.displayName || t('settings.profile.addName')}
            onPress={() => navigation.navigate('ProfileSettings')}
          />
          <SettingsRow
            icon="key-outline"
            title={t('settings.password.title')}
            subtitle={t(`settings.password.${account.hasPassword ? 'isSet' : 'isNotSet'}`)}
            onPress={() => navigation.navigate('PasswordSettings')}
          />
          <LanguageRow />
        </ListCard>
      </Section>
      <Section title={t('settings.sections.about')}>
        <ListCard>
          <SettingsRow
            icon="document-text-outline"
            tone="muted"
            title={t('settings.terms')}
            onPress={() => openUrl(termsUrl)}
          />
          <SettingsRow
            icon="shield-checkmark-outline"
            tone="muted"
            title={t('settings.privacy')}
            onPress={() => openUrl(privacyUrl)}
          />
        </ListCard>
      </Section>
      <ListCard>
        <SignOutRow />
        <SettingsRow
          icon="trash-outline"
          tone="danger"
          title={t('settings.deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <View className="items-center gap-1 pt-2">
        <Logo variant="onSurface" />
        <Text variant="caption" color="muted" className="text-center">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </View>
    </Screen>
  );
}
