import type { SocialStatus } from '@pressrow/contract/social.type';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from '@/src/components/ui/confirm-sheet';
import { confirmDiscard } from '@/src/components/ui/leave-guard';
import { SheetFrame } from '@/src/components/ui/sheet-frame';
import { PendingState } from '@/src/components/ui/states';
import type { Navigation } from '@/src/types/route.type';
import { AutoPostReview } from './auto-post-review.component';
import { RuleEditor } from './rule-editor.component';
import { RuleList, type RulesView } from './rule-list.component';
import { SocialSettingsForm } from './social-settings-form.component';
import { useSocialService } from './useSocialService';

interface RulesSheetProps {
  status: SocialStatus | null;
  failure: unknown;
  reload(): Promise<void>;
  onClosed(): void;
}

const VIEW_TITLES = {
  list: 'social.rules.title',
  new: 'social.rules.new',
  edit: 'social.rules.edit',
  review: 'social.rules.autoPost',
  settings: 'social.settings.title',
} as const;

/** Opens when mounted: on the list of rules or, if there are none, on a new rule. */
export function RulesSheet({
  status,
  failure,
  reload,
  onClosed,
}: RulesSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const service = useSocialService();
  const [isOpen, setIsOpen] = useState(true);
  const [opensConnections, setOpensConnections] = useState(false);
  const [isDirty, setIsDirty] = useState(false);
  const [view, setView] = useState<RulesView>({
    name: status?.rules.length === 0 ? 'new' : 'list',
  });

  function showList(): void {
    setIsDirty(false);
    setView({ name: 'list' });
  }

  async function closeView(): Promise<void> {
    if (isDirty && !(await confirmDiscard())) return;
    if (view.name === 'list' || status?.rules.length === 0) setIsOpen(false);
    else showList();
  }

  function closeAndOpenConnections(): void {
    setOpensConnections(true);
    setIsOpen(false);
  }

  function handleClosed(): void {
    onClosed();
    if (opensConnections) navigation.navigate('Connections');
  }

  function renderView(loadedStatus: SocialStatus): ReactNode {
    const formProps = {
      onDirtyChange: setIsDirty,
      onSaved: () => reload().then(showList),
    };
    switch (view.name) {
      case 'list':
        return (
          <RuleList
            status={loadedStatus}
            reload={reload}
            onOpenView={setView}
            onOpenConnections={closeAndOpenConnections}
          />
        );
      case 'new':
        return <RuleEditor {...formProps} />;
      case 'edit':
        return <RuleEditor rule={view.rule} {...formProps} />;
      case 'review':
        return (
          <AutoPostReview
            preview={view.preview}
            onConfirm={() =>
              service
                .saveRule(view.rule.id, { autoPost: true })
                .then(formProps.onSaved)
            }
            onBack={showList}
          />
        );
      case 'settings':
        return <SocialSettingsForm settings={loadedStatus} {...formProps} />;
    }
  }

  return (
    <SheetFrame
      isOpen={isOpen}
      title={t(VIEW_TITLES[view.name])}
      onClose={closeView}
      onClosed={handleClosed}
    >
      {status ? (
        renderView(status)
      ) : (
        <View className="h-80">
          <PendingState failure={failure} onRetry={reload} />
        </View>
      )}
      {isOpen && <ConfirmSheet />}
    </SheetFrame>
  );
}
