import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeptPane } from '@/src/components/ui/screen';
import { TopTab, TopTabs } from '@/src/components/ui/top-tabs';
import { useIsWide } from '@/src/libs/theme';
import { useConsole } from '@/src/providers/console.provider';
import { useMay, useNewsroom } from '@/src/providers/newsroom.provider';
import type { ConsoleTab } from '@/src/types/console.type';
import { POSTS_TAB, SIDE_TABS } from './console-tabs';

export interface ConsolePanesProps {
  tabKey?: string;
  onSelectTab(key: string): void;
}

interface TabButtonProps {
  tab: ConsoleTab;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({
  tab: { label, useCount = () => 0 },
  isSelected,
  onPress,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TopTab
      label={t(label)}
      count={useCount()}
      isChosen={isSelected}
      onPress={onPress}
    />
  );
}

/** Mounts the tab's pane when it is first shown, and keeps it mounted. */
function LazyPane({
  tab: { Pane },
  isVisible,
}: {
  tab: ConsoleTab;
  isVisible: boolean;
}): ReactNode {
  const [wasShown, setWasShown] = useState(isVisible);
  if (isVisible && !wasShown) setWasShown(true);
  return (
    <KeptPane isVisible={isVisible}>
      {wasShown && <Pane isVisible={isVisible} />}
    </KeptPane>
  );
}

/** Both layouts have the same component tree, so rotating the device keeps each pane's state. */
export function ConsolePanes({
  tabKey,
  onSelectTab,
}: ConsolePanesProps): ReactNode {
  const { event } = useConsole();
  const { role } = useNewsroom().membership;
  const isWide = useIsWide();
  const defaultTabKey = useMay('posts.write') ? POSTS_TAB.key : 'chat';
  const sideTabs = SIDE_TABS.filter(tab => tab.isShown(role, event));
  const tabs = isWide ? sideTabs : [POSTS_TAB, ...sideTabs];
  const selectedTab =
    tabs.find(tab => tab.key === (tabKey ?? defaultTabKey)) ?? tabs[0];

  function selectTab(key: string): void {
    Keyboard.dismiss();
    onSelectTab(key);
  }

  const tabBar = (
    <TopTabs
      visibleEdge={
        tabs.findIndex(tab => tab === selectedTab) < tabs.length / 2
          ? 'start'
          : 'end'
      }
    >
      {tabs.map(tab => (
        <TabButton
          key={tab.key}
          tab={tab}
          isSelected={tab === selectedTab}
          onPress={() => selectTab(tab.key)}
        />
      ))}
    </TopTabs>
  );
  return (
    <>
      {!isWide && tabBar}
      <View className="flex-1 flex-row">
        <LazyPane
          tab={POSTS_TAB}
          isVisible={isWide || selectedTab === POSTS_TAB}
        />
        <KeptPane
          isVisible={selectedTab !== POSTS_TAB}
          className={isWide ? 'border-l border-line' : ''}
        >
          {isWide && tabBar}
          {sideTabs.map(tab => (
            <LazyPane key={tab.key} tab={tab} isVisible={tab === selectedTab} />
          ))}
        </KeptPane>
      </View>
    </>
  );
}
