import type { SupportThreadSummary } from '@pressrow/contract/support.type';
import { SECOND } from '@pressrow/contract/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/src/components/ui/avatar';
import { ListRow } from '@/src/components/ui/list-row';
import { PagedList } from '@/src/components/ui/paged-list';
import { EmptyState } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { usePolling } from '@/src/components/ui/usePolling';
import { formatDayAndTime } from '@/src/libs/time';
import type { Session } from '@/src/service/session.service';
import { getInboxPath } from '@/src/service/support/support-thread.service';
import { useRestList } from '@/src/store/useRestList';
import type { Navigation } from '@/src/types/route.type';

interface ThreadListProps {
  session: Session;
  isWaiting: boolean;
}

const REFRESH_INTERVAL_MS = 5 * SECOND;

function ThreadRow({
  thread: { orgId, orgName, lastMessage },
}: {
  thread: SupportThreadSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  return (
    <ListRow
      title={orgName}
      leading={<Avatar name={orgName} icon="building-o" />}
      onPress={() => navigation.navigate('StaffThread', { orgId, orgName })}
    >
      <Text variant="secondary" numberOfLines={2}>
        {t('support.inbox.preview', {
          name: lastMessage.authorName,
          text: lastMessage.text.trim() || t('support.attachment.unnamed'),
        })}
      </Text>
      <Text variant="label" className="pt-0.5">
        {formatDayAndTime(lastMessage.createdAt)}
      </Text>
    </ListRow>
  );
}

export function ThreadList({ session, isWaiting }: ThreadListProps): ReactNode {
  const { t } = useTranslation();
  const threads = useRestList<SupportThreadSummary>(
    session,
    getInboxPath(isWaiting),
  );
  usePolling(threads.reload, REFRESH_INTERVAL_MS);
  return (
    <PagedList
      list={threads}
      empty={
        <EmptyState
          icon="inbox"
          title={t(
            isWaiting
              ? 'support.inbox.emptyWaiting'
              : 'support.inbox.emptyAnswered',
          )}
          hint={t('support.inbox.emptyHint')}
        />
      }
      renderItem={({ item }) => <ThreadRow thread={item} />}
    />
  );
}
