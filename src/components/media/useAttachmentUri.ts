import { useCallback } from 'react';
import { useDevice } from '@/src/providers/device.provider';
import { useRequest } from '@/src/store/useRequest';
import type { Attachment } from '@/src/types/draft.type';

/** Returns the URI to display for an attachment, or null while its local file is being resolved. */
export function useAttachmentUri(
  { id, remote }: Attachment,
  size: 'url' | 'thumbnailUrl',
): string | null {
  const { files } = useDevice();
  const isLocal = remote === null;
  const { data: localUri } = useRequest(
    useCallback(
      async () => (isLocal ? files.uriOf(id) : null),
      [files, id, isLocal],
    ),
  );
  return remote ? remote[size] : localUri;
}
