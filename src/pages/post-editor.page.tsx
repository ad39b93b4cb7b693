import { needsOwnContent } from '@pressrow/contract/post-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuotedMessage } from '@/src/components/chat/quoted-message.component';
import { AttachmentList } from '@/src/components/composer/attachment-list.component';
import {
  BodyCounter,
  DraftInput,
} from '@/src/components/composer/draft-input.component';
import { Toolbar } from '@/src/components/composer/toolbar.component';
import { useMediaCapture } from '@/src/components/composer/useMediaCapture';
import { ConflictPanel } from '@/src/components/posts/conflict-panel.component';
import { usePostEditor } from '@/src/components/posts/usePostEditor';
import { Button } from '@/src/components/ui/button';
import { Screen, ScrollBody } from '@/src/components/ui/screen';
import { exceedsTextLimits, isDraftEmpty } from '@/src/libs/post-draft';
import { useMay } from '@/src/providers/newsroom.provider';
import type { PageProps } from '@/src/types/route.type';

export function PostEditorPage({ route }: PageProps<'PostEditor'>): ReactNode {
  const { t } = useTranslation();
  const { row } = route.params;
  const mayUpload = useMay('posts.write');
  const { editor, conflictingPost, saveEdit, discardEdit } = usePostEditor(row);
  const capture = useMediaCapture(editor);
  const isDraft = row.state === 'draft';
  const isMissingContent =
    needsOwnContent(row.post?.origin ?? 'written') &&
    isDraftEmpty(editor.draft);
  const isBlocked =
    isMissingContent || exceedsTextLimits(editor.draft) || capture.isImporting;

  const footer = (
    <View className="flex-row gap-2">
      {isDraft && (
        <Button
          variant="outline"
          label={t('posts.saveDraft')}
          disabled={isBlocked}
          className="flex-1"
          onPress={() => saveEdit('draft')}
        />
      )}
      <Button
        label={t(isDraft ? 'posts.publish' : 'common.save')}
        disabled={isBlocked}
        className="flex-1"
        onPress={() => saveEdit('published')}
      />
    </View>
  );
  return (
    <Screen
      title={t(isDraft ? 'posts.editDraftTitle' : 'posts.editTitle')}
      subtitle={row.target.eventTitle}
    >
      <ScrollBody footer={footer}>
        {conflictingPost && (
          <ConflictPanel
            currentPost={conflictingPost}
            onKeepTheirs={discardEdit}
          />
        )}
        <DraftInput editor={editor} field="headline" />
        {row.post?.origin === 'message' ? (
          <QuotedMessage post={row.post} />
        ) : (
          <>
            <View className="gap-1">
              <DraftInput
                editor={editor}
                field="body"
                multiline
                error={isMissingContent ? t('posts.emptyError') : undefined}
              />
              <BodyCounter body={editor.draft.body} />
            </View>
            <DraftInput
              editor={editor}
              field="quoteBy"
              hint={t('posts.quoteHint')}
              autoCapitalize="words"
            />
          </>
        )}
        {row.target.postId !== null && !isDraft && (
          <DraftInput
            editor={editor}
            field="correction"
            hint={t('posts.correctionHint')}
          />
        )}
        <View className="-mx-4">
          {capture.feedback}
          <AttachmentList editor={editor} />
          {mayUpload && <Toolbar actions={capture.actions} />}
        </View>
      </ScrollBody>
    </Screen>
  );
}
