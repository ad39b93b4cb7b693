import type { TeamMember } from '@pressrow/contract/team.type';
import { SECOND } from '@pressrow/contract/time';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteSheet } from '@/src/components/team/invite-sheet.component';
import { MemberMenu } from '@/src/components/team/member-menu.component';
import { MemberRow } from '@/src/components/team/member-row.component';
import { Banner } from '@/src/components/ui/banner';
import { FloatingButton } from '@/src/components/ui/button';
import { ConnectionLine } from '@/src/components/ui/connection-line';
import { PagedList } from '@/src/components/ui/paged-list';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState } from '@/src/components/ui/states';
import { usePolling } from '@/src/components/ui/usePolling';
import { useMay, useNewsroom } from '@/src/providers/newsroom.provider';
import { getMemberListPath } from '@/src/service/team.service';
import { useRestList } from '@/src/store/useRestList';
import type { PageProps } from '@/src/types/route.type';

const REFRESH_INTERVAL_MS = 15 * SECOND;
const FLOATING_BUTTON_INSET = { paddingBottom: 96 };

export function TeamPage({ navigation }: PageProps<'Team'>): ReactNode {
  const { t } = useTranslation();
  const { session, membership, socket } = useNewsroom();
  const mayRead = useMay('team.read');
  const mayManage = useMay('team.manage');
  const members = useRestList<TeamMember>(
    session,
    getMemberListPath(membership.orgId),
  );
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const [selectedMember, setSelectedMember] = useState<TeamMember | null>(null);
  usePolling(members.reload, REFRESH_INTERVAL_MS);

  // The user's own role can change while this page is open.
  useEffect(() => {
    if (!mayRead) navigation.goBack();
  }, [mayRead, navigation]);

  return (
    <Screen title={t('team.title')} subtitle={membership.orgName}>
      <ConnectionLine socket={socket} />
      {!mayManage && (
        <Banner tone="muted" icon="lock" message={t('team.readOnly')} />
      )}
      {mayManage && members.items?.length === 1 && (
        <Banner icon="users" message={t('team.onlyMember')} />
      )}
      <PagedList
        list={members}
        empty={<EmptyState icon="users" title={t('team.empty')} />}
        contentContainerStyle={FLOATING_BUTTON_INSET}
        renderItem={({ item }) => (
          <MemberRow member={item} onOpenMenu={() => setSelectedMember(item)} />
        )}
      />
      {mayManage && (
        <FloatingButton
          icon="user-plus"
          label={t('team.invite.title')}
          onPress={() => setIsInviteOpen(true)}
        />
      )}
      <InviteSheet
        isOpen={isInviteOpen}
        onInvited={members.upsertItem}
        onClose={() => setIsInviteOpen(false)}
      />
      {selectedMember && (
        <MemberMenu
          member={selectedMember}
          onChanged={members.reload}
          onClosed={() => setSelectedMember(null)}
        />
      )}
    </Screen>
  );
}
