import { useNavigation } from '@react-navigation/native';

import { SettingsRow } from './SettingsRow';
import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import { useWorkspaceSettings } from '../../hooks/useWorkspaceSettings';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';

export function WorkspaceSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace } = useAccount();
  const addressCount = useWorkspaceSettings().data?.extraAddresses.length ?? 0;

  return (
    <Section title={t('settings.sections.reports')}>
      <ListCard>
        <SettingsRow
          icon="business-outline"
          tone="success"
          title={t('settings.company.title')}
          subtitle={workspace.name || t('settings.company.summary')}
          onPress={() => navigation.navigate('CompanySettings')}
        />
        <SettingsRow
          icon="mail-outline"
          tone="success"
          title={t('settings.extraAddresses.title')}
          subtitle={t('settings.extraAddresses.summary', { count: addressCount })}
          onPress={() => navigation.navigate('ExtraAddresses')}
        />
      </ListCard>
    </Section>
  );
}
