import type { TeamMember } from '@pressrow/contract/team.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/src/components/ui/avatar';
import { Badge } from '@/src/components/ui/badge';
import { IconButton } from '@/src/components/ui/button';
import { ListRow } from '@/src/components/ui/list-row';
import { formatDayAndTime } from '@/src/libs/time';
import { useMay, useNewsroom } from '@/src/providers/newsroom.provider';

interface MemberRowProps {
  member: TeamMember;
  onOpenMenu(): void;
}

export function MemberRow({ member, onOpenMenu }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { me } = useNewsroom();
  const name = member.name ?? member.email;
  const roleBadge = (
    <Badge
      tone={member.role === 'owner' ? 'primary' : 'muted'}
      label={t(`common.roles.${member.role}`)}
    />
  );
  const menuButton = useMay('team.manage') && (
    <IconButton
      icon="ellipsis-v"
      label={t('team.actions', { name })}
      onPress={onOpenMenu}
    />
  );

  if (!member.inviteExpiresAt) {
    return (
      <ListRow
        title={member.userId === me.id ? t('team.ownName', { name }) : name}
        subtitle={member.email}
        leading={<Avatar name={name} />}
        actions={menuButton}
      >
        <View className="flex-row pt-1">{roleBadge}</View>
      </ListRow>
    );
  }

  const isExpired = Date.parse(member.inviteExpiresAt) <= Date.now();
  return (
    <ListRow
      title={member.email}
      subtitle={t(
        isExpired ? 'team.invite.expiredAt' : 'team.invite.expiresAt',
        { time: formatDayAndTime(member.inviteExpiresAt) },
      )}
      leading={<Avatar icon="envelope-o" tone="muted" />}
      actions={menuButton}
    >
      <View className="flex-row flex-wrap gap-1.5 pt-1">
        {roleBadge}
        {isExpired ? (
          <Badge tone="danger" label={t('team.invite.expired')} />
        ) : (
          <Badge tone="warning" label={t('team.invite.pending')} />
        )}
      </View>
    </ListRow>
  );
}
