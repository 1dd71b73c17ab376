import { useState } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import type { TeamChange } from '../../hooks/useTeam';
import type { TeamMember } from '../../types/api';
import { getMemberName } from '../../utils/team';
import { ActionSheet } from '../common/ActionSheet';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

const MEMBER_ACTIONS = [
  { type: 'transferManagement', icon: 'key-outline', isDestructive: false },
  { type: 'removeMember', icon: 'person-remove-outline', isDestructive: true },
] as const;

interface MemberRowProps {
  member: TeamMember;
  onChangeRequest: (change: TeamChange) => void;
}

export function MemberRow({ member, onChangeRequest }: MemberRowProps) {
  const { t } = useTranslation();
  const isCurrentUser = useAccount().account.id === member.userId;
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const name = getMemberName(member);

  return (
    <View className="flex-row items-center gap-3 py-3">
      <Avatar name={name} />
      <View className="flex-1">
        <Text weight="bold" numberOfLines={2}>
          {isCurrentUser ? t('team.you', { name }) : name}
        </Text>
        {name !== member.email && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {member.email}
          </Text>
        )}
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          <Badge
            label={t(`common.roles.${member.role}`)}
            tone={member.role === 'member' ? 'muted' : 'primary'}
          />
          <Badge
            label={t(member.hasSeat ? 'team.statuses.active' : 'team.statuses.unseated')}
            tone={member.hasSeat ? 'success' : 'warning'}
          />
        </View>
      </View>
      {!isCurrentUser && (
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          color="muted"
          className="-mx-2"
          label={t('team.manageMember', { name })}
          onPress={() => setIsMenuVisible(true)}
        />
      )}
      <ActionSheet
        title={name}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={MEMBER_ACTIONS.map(({ type, ...appearance }) => ({
          ...appearance,
          label: t(`team.${type}.action`),
          description: t(`team.${type}.hint`),
          onPress: () => onChangeRequest({ type, targetId: member.id, targetName: name }),
        }))}
      />
    </View>
  );
}
