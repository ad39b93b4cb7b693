import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as uuid } from 'uuid';
import { extensionOf, toPath } from './file-uri';

/**
 * Each `name` is a directory with one file. That file keeps its source's extension, from which iOS infers a
 * video's format, and has a new path after each `keepFile`, so `Image` never shows a cached older one.
 */
function getDirectory(name: string): string {
  return `${DocumentDirectoryPath}/kept/${encodeURIComponent(name)}`;
}

export async function keepFile(uri: string, name: string): Promise<number> {
  const directory = getDirectory(name);
  const path = `${directory}/${uuid()}${extensionOf(uri)}`;
  await mkdir(directory);
  const replacedFileNames = await readdir(directory);
  // `copyFile` would need free space for a second copy of a video, and on Android it has a 1 KB buffer.
  await moveFile(toPath(uri), path);
  await Promise.all(
    replacedFileNames.map(fileName => unlink(`${directory}/${fileName}`)),
  );
  return (await stat(path)).size;
}

export async function getKeptFilePath(name: string): Promise<string> {
  const [fileName] = await readdir(getDirectory(name));
  if (!fileName) throw new Error(`No file is kept as ${name}`);
  return `${getDirectory(name)}/${fileName}`;
}

export async function removeKeptFile(name: string): Promise<void> {
  try {
    await unlink(getDirectory(name));
  } catch (error) {
    if (await exists(getDirectory(name))) throw error;
  }
}
