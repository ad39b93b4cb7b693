/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { useWording } from '../language/language';
import { useLiveblog } from '../liveblog/context';
import { useChatSession } from './chat-session';
import { chatWording } from './chat.wording';
import { Thread } from './thread';

const TABS = ['posts', 'chat'] as const;

/** Loads and draws messages only while the styles show it. */
function ChatRoom(): VNode {
  const session = useChatSession();
  const say = useWording(chatWording);
  const room = useRef<HTMLElement>(null);
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const element = room.current as HTMLElement;
    const observer = new ResizeObserver(() =>
      setIsShown(element.clientWidth > 0),
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, []);
  return (
    <section ref={room} class="room thread" aria-label={say('chat')}>
      <p class="label">{say('chat')}</p>
      {isShown && session && <Thread session={session} postId={null} />}
    </section>
  );
}

/** Puts the chat room beside `children`, or behind a tab where the liveblog is narrow. */
export function ChatLayout({ children }: { children: VNode }): VNode {
  const { chatEnabled } = useLiveblog().edition.event;
  const say = useWording(chatWording);
  const [selectedTab, setSelectedTab] =
    useState<(typeof TABS)[number]>('posts');
  return (
    <>
      {chatEnabled && (
        <div class="tabs" role="tablist">
          {TABS.map(tab => (
            <button
              class="text-button"
              role="tab"
              aria-selected={tab === selectedTab}
              onClick={() => setSelectedTab(tab)}
            >
              {say(tab)}
            </button>
          ))}
        </div>
      )}
      <div class="panels" data-tab={chatEnabled ? selectedTab : 'posts'}>
        {children}
        {chatEnabled && <ChatRoom />}
      </div>
    </>
  );
}
