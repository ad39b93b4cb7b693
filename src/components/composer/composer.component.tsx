import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ComposerSocialOptions } from '@/src/components/social/composer-social-options.component';
import { IconButton } from '@/src/components/ui/button';
import { Text } from '@/src/components/ui/text';
import { GrowingTextBox } from '@/src/components/ui/text-box';
import { exceedsTextLimits, isDraftEmpty } from '@/src/libs/post-draft';
import { useConsole } from '@/src/providers/console.provider';
import { AttachmentList } from './attachment-list.component';
import { BodyCounter, DraftInput } from './draft-input.component';
import { DraftOptions } from './draft-options.component';
import { PreviewSheet } from './preview-sheet.component';
import { Toolbar } from './toolbar.component';
import { useDraft } from './useDraft';
import { useMediaCapture } from './useMediaCapture';
import { useSubmitDraft } from './useSubmitDraft';

export function Composer({
  onEnqueued,
}: {
  onEnqueued(postKey: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const editor = useDraft(useConsole().event.id);
  const { draft, updateDraft } = editor;
  const capture = useMediaCapture(editor);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { isSubmitting, submitDraft } = useSubmitDraft(postKey => {
    collapseOptions();
    onEnqueued(postKey);
  });
  const isBlocked =
    isDraftEmpty(draft) || exceedsTextLimits(draft) || capture.isImporting;
  const isMissingContent =
    isDraftEmpty(draft) && Boolean(draft.headline || draft.quoteBy);

  function collapseOptions(): void {
    setIsExpanded(false);
    capture.clearProblem();
  }

  return (
    <View className="shrink justify-end overflow-hidden border-t border-line bg-surface">
      <ScrollView keyboardShouldPersistTaps="handled" className="grow-0">
        {capture.feedback}
        <AttachmentList editor={editor} />
        {isExpanded && (
          <Toolbar
            actions={[
              ...capture.actions,
              {
                icon: 'eye',
                label: t('posts.preview'),
                disabled: isDraftEmpty(draft),
                onPress: () => setIsPreviewOpen(true),
              },
              {
                icon: 'floppy-o',
                label: t('posts.saveDraft'),
                disabled: isBlocked,
                onPress: () => submitDraft('draft'),
              },
            ]}
          />
        )}
        <DraftOptions editor={editor} isExpanded={isExpanded} />
        <ComposerSocialOptions editor={editor} isExpanded={isExpanded} />
        {(draft.headline !== null || draft.quoteBy !== null) && (
          <View className="gap-2 px-4 pt-2">
            {draft.headline !== null && (
              <DraftInput
                editor={editor}
                field="headline"
                isWrapping
                autoFocus={isExpanded}
              />
            )}
            {draft.quoteBy !== null && (
              <DraftInput
                editor={editor}
                field="quoteBy"
                autoCapitalize="words"
                autoFocus={isExpanded}
              />
            )}
          </View>
        )}
      </ScrollView>
      <View className="p-2">
        <View className="flex-row items-end gap-2">
          <IconButton
            variant="soft"
            icon={isExpanded ? 'chevron-down' : 'plus'}
            label={t('posts.moreOptions')}
            aria-expanded={isExpanded}
            onPress={isExpanded ? collapseOptions : () => setIsExpanded(true)}
          />
          <GrowingTextBox
            label={t('posts.write')}
            value={draft.body}
            onChangeText={body => updateDraft({ body })}
          />
          <IconButton
            variant="solid"
            icon="paper-plane"
            label={t('posts.publish')}
            disabled={isBlocked}
            isBusy={isSubmitting}
            onPress={() => submitDraft('published')}
          />
        </View>
        <View className="pr-16">
          <BodyCounter body={draft.body} />
          {isMissingContent && (
            <Text variant="label" className="text-right">
              {t('posts.needsContent')}
            </Text>
          )}
        </View>
      </View>
      {isPreviewOpen && (
        <PreviewSheet
          draft={draft}
          isBlocked={isBlocked}
          onPublish={() => submitDraft('published')}
          onClosed={() => setIsPreviewOpen(false)}
        />
      )}
    </View>
  );
}
