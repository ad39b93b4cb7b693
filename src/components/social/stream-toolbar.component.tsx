import {
  SOCIAL_ITEM_STATES,
  type SocialItemFilter,
} from '@pressrow/contract/social.type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/src/components/ui/button';
import { MenuSheet } from '@/src/components/ui/menu-sheet';
import {
  SegmentedTab,
  SegmentedTabs,
} from '@/src/components/ui/segmented-tabs';
import type { IconAction } from '@/src/types/ui.type';
import { NetworkFilter } from './network-filter.component';

interface StreamToolbarProps {
  filter: SocialItemFilter;
  onChange(filter: SocialItemFilter): void;
  onAddLink(): void;
  onOpenRules(): void;
}

/** On a narrower screen, the tabs leave room for only one button beside the network filter. */
const MIN_WIDTH_FOR_ALL_BUTTONS = 360;

function ToolbarActions({ actions }: { actions: IconAction[] }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (width >= MIN_WIDTH_FOR_ALL_BUTTONS)
    return actions.map(action => <IconButton key={action.label} {...action} />);
  return (
    <>
      <IconButton
        icon="sliders"
        label={t('social.menu')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('social.menu')}
          actions={actions}
          onClosed={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

export function StreamToolbar({
  filter,
  onChange,
  onAddLink,
  onOpenRules,
}: StreamToolbarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedTabs
      actions={
        <View className="flex-row">
          <NetworkFilter
            network={filter.network}
            onChange={network => onChange({ ...filter, network })}
          />
          <ToolbarActions
            actions={[
              {
                icon: 'link',
                label: t('social.link.title'),
                onPress: onAddLink,
              },
              {
                icon: 'sliders',
                label: t('social.rules.title'),
                onPress: onOpenRules,
              },
            ]}
          />
        </View>
      }
    >
      {SOCIAL_ITEM_STATES.map(state => (
        <SegmentedTab
          key={state}
          label={t(`social.states.${state}`)}
          isSelected={state === filter.state}
          onPress={() => onChange({ ...filter, state })}
        />
      ))}
    </SegmentedTabs>
  );
}
