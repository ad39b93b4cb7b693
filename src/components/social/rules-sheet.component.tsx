import type { SocialRule, SocialStatus } from '@pressrow/contract/social.type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/src/components/ui/button';
import { ConfirmSheet } from '@/src/components/ui/confirm-sheet';
import { confirmDiscard } from '@/src/components/ui/leave-guard';
import { ProgressBar } from '@/src/components/ui/progress-bar';
import { ScrollBody } from '@/src/components/ui/screen';
import { SheetFrame } from '@/src/components/ui/sheet-frame';
import { PendingState } from '@/src/components/ui/states';
import { RuleEditor } from './rule-editor.component';
import { RuleSummary } from './rule-summary.component';
import { SocialSettingsForm } from './social-settings-form.component';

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
  const [isOpen, setIsOpen] = useState(true);
  const [isDirty, setIsDirty] = useState(false);
  const [view, setView] = useState<{
    name: keyof typeof VIEW_TITLES;
    rule?: SocialRule;
  }>({ name: status?.rules.length === 0 ? 'new' : 'list' });

  function showList(): void {
    setIsDirty(false);
    setView({ name: 'list' });
  }

  async function closeView(): Promise<void> {
    if (isDirty && !(await confirmDiscard())) return;
    if (view.name === 'list' || status?.rules.length === 0) setIsOpen(false);
    else showList();
  }

  function renderView(loadedStatus: SocialStatus): ReactNode {
    const { rules, readCount, readBudget } = loadedStatus;
    const formProps = {
      onDirtyChange: setIsDirty,
      onSaved: () => reload().then(showList),
    };
    if (view.name === 'settings')
      return <SocialSettingsForm settings={loadedStatus} {...formProps} />;
    if (view.name !== 'list')
      return <RuleEditor rule={view.rule} {...formProps} />;
    return (
      <ScrollBody
        footer={
          <Button
            icon="plus"
            label={t('social.rules.new')}
            onPress={() => setView({ name: 'new' })}
          />
        }
      >
        {rules.map(rule => (
          <RuleSummary
            key={rule.id}
            rule={rule}
            onEdit={() => setView({ name: 'edit', rule })}
          />
        ))}
        <ProgressBar
          label={t('social.settings.budgetUsed', { readCount, readBudget })}
          percent={
            readCount >= readBudget
              ? 100
              : Math.round((100 * readCount) / readBudget)
          }
        />
        <Button
          variant="outline"
          size="small"
          label={t('social.settings.title')}
          onPress={() => setView({ name: 'settings' })}
        />
      </ScrollBody>
    );
  }

  return (
    <SheetFrame
      isOpen={isOpen}
      title={t(VIEW_TITLES[view.name])}
      onClose={closeView}
      onClosed={onClosed}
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
