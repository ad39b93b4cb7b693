import {
  read,
  stopUpload,
  uploadFiles,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { PieceUpload } from '@/src/types/device.type';
import { getKeptFilePath } from './kept-files';
import { withScratchFile } from './scratch';
import { awaitReply, type UploadReply } from './upload-reply';

const BYTES = 'application/octet-stream';

function put(filepath: string, piece: PieceUpload): Promise<UploadReply> {
  // Android takes the type from the header, and iOS from `filetype`.
  const headers = { 'Content-Type': BYTES, ...piece.headers };
  return awaitReply(onProgress => {
    const { jobId, promise } = uploadFiles({
      toUrl: piece.url,
      method: 'PUT',
      headers,
      binaryStreamOnly: true,
      files: [
        { filepath, filename: 'piece', filetype: headers['Content-Type'] },
      ],
      progress(event) {
        // Every upload's progress reaches every listener.
        if (event.jobId === jobId) onProgress(event.totalBytesSent);
      },
    });
    return { promise, stop: () => stopUpload(jobId) };
  }, piece);
}

/** react-native-fs sends only whole files, so the piece becomes one. */
export function uploadPiece(piece: PieceUpload): Promise<UploadReply> {
  return withScratchFile('piece', async path => {
    const source = await getKeptFilePath(piece.name);
    const bytes = await read(source, piece.length, piece.start, 'base64');
    await writeFile(path, bytes, 'base64');
    return put(path, piece);
  });
}
