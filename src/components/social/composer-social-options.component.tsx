import type { ReactNode } from 'react';
import type { DraftEditor } from '@/src/components/composer/useDraft';

export function ComposerSocialOptions(_props: {
  editor: DraftEditor;
  isExpanded: boolean;
}): ReactNode {
  return null;
}
