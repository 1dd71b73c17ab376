import { View } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import { getWorkspaceName } from '../../utils/workspaceName';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface WorkspaceSwitcherProps {
  onSelect: (workspaceId: string) => void;
}

export function WorkspaceSwitcher({ onSelect }: WorkspaceSwitcherProps) {
  const { t } = useTranslation();
  const { account, workspace: activeWorkspace } = useAccount();
  if (account.workspaces.length < 2) return null;

  return (
    <View className="mx-4 mt-3 border-t border-border pt-4">
      <Section title={t('common.menu.switchWorkspace')}>
        <View role="radiogroup">
          {account.workspaces.map((workspace) => (
            <ListRow
              key={workspace.id}
              title={getWorkspaceName(workspace, t)}
              subtitle={t(`common.roles.${workspace.role}`)}
              leading={<IconCircle icon={workspace.role === 'owner' ? 'briefcase' : 'people'} />}
              isSelected={workspace.id === activeWorkspace.id}
              onPress={() => onSelect(workspace.id)}
            />
          ))}
        </View>
      </Section>
    </View>
  );
}
