import { ROLES, type Role } from '@pressrow/contract/roles';
import type { TeamMember } from '@pressrow/contract/team.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/src/components/ui/menu-sheet';
import { showFailure, showToast } from '@/src/libs/toast';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import {
  deleteMember,
  sendInvite,
  updateMemberRole,
} from '@/src/service/team.service';
import { confirm } from '@/src/store/useConfirm';
import type { IconName } from '@/src/types/ui.type';

interface MemberMenuProps {
  member: TeamMember;
  onChanged(): void;
  onClosed(): void;
}

const ROLE_ICONS: Record<Role, IconName> = {
  owner: 'key',
  editor: 'pencil',
  moderator: 'shield',
};

export function MemberMenu({
  member,
  onChanged,
  onClosed,
}: MemberMenuProps): ReactNode {
  const { t } = useTranslation();
  const { session, me } = useNewsroom();
  const name = member.name ?? member.email;
  const isInvite = member.status === 'invited';
  const isCurrentUser = member.userId === me.id;
  const activeDeletionKind = isCurrentUser ? 'departure' : 'removal';
  const deletionKind = isInvite ? 'revocation' : activeDeletionKind;

  async function resendInvite(): Promise<void> {
    await sendInvite(session.api, member.orgId, member);
    showToast(t('team.invite.sent', { email: member.email }));
  }

  async function confirmRoleChange(role: Role): Promise<void> {
    const isConfirmed = await confirm({
      title: isCurrentUser
        ? t('team.roleChange.ownTitle')
        : t('team.roleChange.title', { name }),
      message: isCurrentUser
        ? t('team.roleChange.ownMessage')
        : t(`team.roleHints.${role}`),
      confirmLabel: t(`team.roleChange.${role}`),
    });
    if (!isConfirmed) return;
    await updateMemberRole(session.api, member.id, role);
    showToast(t('team.roleChange.done'));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`team.${deletionKind}.title`, { name }),
      message: t(`team.${deletionKind}.message`, { name }),
      confirmLabel: t(`team.${deletionKind}.action`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteMember(session.api, member.id);
    showToast(t(`team.${deletionKind}.done`));
  }

  return (
    <MenuSheet
      title={name}
      onClosed={onClosed}
      actions={[
        isInvite && {
          icon: 'paper-plane',
          label: t('team.invite.resend'),
          onPress: () => resendInvite().then(onChanged, showFailure),
        },
        ...ROLES.filter(role => role !== member.role).map(role => ({
          icon: ROLE_ICONS[role],
          label: t(`team.roleChange.${role}`),
          onPress: () => confirmRoleChange(role).then(onChanged, showFailure),
        })),
        {
          icon: isInvite ? 'ban' : 'user-times',
          label: t(`team.${deletionKind}.action`),
          isDestructive: true,
          onPress: () => confirmDeletion().then(onChanged, showFailure),
        },
      ]}
    />
  );
}
