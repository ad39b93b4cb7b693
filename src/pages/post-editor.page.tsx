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
import { EditorFooter } from '@/src/components/posts/editor-footer.component';
import { usePostEditor } from '@/src/components/posts/usePostEditor';
import { Banner } from '@/src/components/ui/banner';
import { Screen, ScrollBody } from '@/src/components/ui/screen';
import { exceedsTextLimits, isDraftEmpty } from '@/src/libs/post-draft';
import { useMay } from '@/src/providers/newsroom.provider';
import type { PageProps } from '@/src/types/route.type';

export function PostEditorPage({ route }: PageProps<'PostEditor'>): ReactNode {
  const { t } = useTranslation();
  const { row } = route.params;
  const mayUpload = useMay('posts.write');
  const postEditor = usePostEditor(row);
  const { editor, state, colleagueName, isStale, conflictingPost } = postEditor;
  const capture = useMediaCapture(editor);
  const isDraft = state === 'draft';
  const isMissingContent =
    needsOwnContent(row.post?.origin ?? 'written') &&
    isDraftEmpty(editor.draft);
  const isBlocked =
    isMissingContent || exceedsTextLimits(editor.draft) || capture.isImporting;

  return (
    <Screen
      title={t(isDraft ? 'posts.editDraftTitle' : 'posts.editTitle')}
      subtitle={row.target.eventTitle}
    >
      {isStale && <Banner tone="warning" message={t('posts.conflict.stale')} />}
      {!isStale && colleagueName !== undefined && (
        <Banner
          tone="warning"
          icon="pencil"
          message={t('posts.alsoEditing', { name: colleagueName })}
        />
      )}
      {/* A new key scrolls back to the top, where the colleague's version appears. */}
      <ScrollBody
        key={conflictingPost?.version}
        footer={<EditorFooter postEditor={postEditor} isBlocked={isBlocked} />}
      >
        {conflictingPost && <ConflictPanel currentPost={conflictingPost} />}
        <DraftInput editor={editor} field="headline" isWrapping />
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
            isWrapping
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
