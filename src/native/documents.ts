import { writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type { DeviceFiles, PickedDocument } from '@/src/types/device.type';
import { extensionOf, toFileUri } from './file-uri';
import { withScratchFile } from './scratch';

function noneIfCancelled(error: unknown): never[] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export async function pickDocument(): Promise<PickedDocument | null> {
  const [picked] = await pick().catch(noneIfCancelled);
  if (!picked) return null;

  const name = picked.name ?? 'attachment';
  // Android lends a content address, which is no file and soon expires.
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: `attachment${extensionOf(name)}` }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return {
    uri: copy.localUri,
    name,
    contentType: picked.type ?? 'application/octet-stream',
  };
}

export const saveAs: DeviceFiles['saveAs'] = ({ name, contentType, text }) => {
  const fileName = name.replaceAll('/', '-');
  // iOS ignores `fileName`, and offers the source's own.
  return withScratchFile(fileName, async path => {
    await writeFile(path, text, 'utf8');
    const [saved] = await saveDocuments({
      sourceUris: [toFileUri(path)],
      fileName,
      mimeType: contentType,
      copy: true,
    }).catch(noneIfCancelled);
    if (saved?.error) throw new Error(saved.error);
    return saved !== undefined;
  });
};
