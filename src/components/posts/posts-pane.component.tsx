import { canReopen } from '@pressrow/contract/event-rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Composer } from '@/src/components/composer/composer.component';
import { EventStatusBanner } from '@/src/components/console/event-status-banner.component';
import { OutboxBanner } from '@/src/components/outbox/outbox-banner.component';
import { Button, IconButton } from '@/src/components/ui/button';
import { KeptPane } from '@/src/components/ui/screen';
import { useConsole } from '@/src/providers/console.provider';
import { useMay } from '@/src/providers/newsroom.provider';
import { useOutbox } from '@/src/providers/outbox.provider';
import { ColleagueSummary } from './colleague-summary.component';
import { PostSearch } from './post-search.component';
import { Timeline } from './timeline.component';

export function PostsPane(): ReactNode {
  const { t } = useTranslation();
  const { event } = useConsole();
  const { drafts } = useOutbox();
  const mayWrite = useMay('posts.write');
  const [view, setView] = useState<'timeline' | 'search' | 'drafts'>(
    'timeline',
  );
  const [enqueuedPostKey, setEnqueuedPostKey] = useState<string | null>(null);
  // Unsent text stays reachable even after the event can no longer be reopened.
  const hasComposer =
    mayWrite &&
    (event.status !== 'ended' ||
      canReopen(event, Date.now()) ||
      event.id in drafts.current());
  return (
    <>
      <EventStatusBanner />
      <OutboxBanner failedOnly />
      {view !== 'timeline' && (
        <PostSearch
          draftsOnly={view === 'drafts'}
          onClose={() => setView('timeline')}
        />
      )}
      <KeptPane isVisible={view === 'timeline'}>
        <View className="flex-1 overflow-hidden">
          <View className="min-h-[49px] flex-row items-center border-b border-line pl-4 pr-1.5">
            <View className="flex-1">
              <ColleagueSummary />
            </View>
            {mayWrite && (
              <Button
                variant="ghost"
                size="small"
                label={t('posts.drafts')}
                onPress={() => {
                  Keyboard.dismiss();
                  setView('drafts');
                }}
              />
            )}
            <IconButton
              icon="search"
              label={t('posts.search.all')}
              onPress={() => setView('search')}
            />
          </View>
          <Timeline enqueuedPostKey={enqueuedPostKey} />
        </View>
        {hasComposer && <Composer onEnqueued={setEnqueuedPostKey} />}
      </KeptPane>
    </>
  );
}
