import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/src/components/ui/button';
import type { PostEditor } from './usePostEditor';

interface EditorFooterProps {
  postEditor: PostEditor;
  /** Disables the buttons that save. */
  isBlocked: boolean;
}

export function EditorFooter({
  postEditor,
  isBlocked,
}: EditorFooterProps): ReactNode {
  const { t } = useTranslation();
  const { state, saveEdit } = postEditor;
  if (postEditor.isStale)
    return (
      <Button
        label={t('outbox.compare')}
        onPress={postEditor.compareVersions}
      />
    );
  if (postEditor.conflictingPost)
    return (
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          label={t('posts.conflict.keepTheirs')}
          className="flex-1"
          onPress={postEditor.discardEdit}
        />
        <Button
          label={t('posts.conflict.saveMine')}
          disabled={isBlocked}
          className="flex-1"
          onPress={() => saveEdit(state)}
        />
      </View>
    );
  return (
    <View className="flex-row gap-2">
      {state === 'draft' && (
        <Button
          variant="outline"
          label={t('posts.saveDraft')}
          disabled={isBlocked}
          className="flex-1"
          onPress={() => saveEdit('draft')}
        />
      )}
      <Button
        label={t(state === 'draft' ? 'posts.publish' : 'common.save')}
        disabled={isBlocked}
        className="flex-1"
        onPress={() => saveEdit('published')}
      />
    </View>
  );
}
