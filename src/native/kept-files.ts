import {
  copyFile,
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
import { withScratchFile } from './scratch';

const KEPT = `${DocumentDirectoryPath}/kept`;

/**
 * A name is a folder with one file in it. That file keeps its source's extension, by which iOS tells a
 * video's format, and has a new path after each `keep`, so `Image` never shows a cached older one.
 */
function folderOf(name: string): string {
  return `${KEPT}/${encodeURIComponent(name)}`;
}

export async function keep(uri: string, name: string): Promise<number> {
  const folder = folderOf(name);
  const file = uuid() + extensionOf(uri);
  await mkdir(folder);
  const replaced = await readdir(folder);

  // Only a whole copy enters the folder, even if the app is killed meanwhile.
  await withScratchFile(file, async copy => {
    await copyFile(toPath(uri), copy);
    await moveFile(copy, `${folder}/${file}`);
  });
  await Promise.all(replaced.map(older => unlink(`${folder}/${older}`)));
  return (await stat(`${folder}/${file}`)).size;
}

export async function keptPath(name: string): Promise<string> {
  const [file] = await readdir(folderOf(name));
  if (!file) throw new Error(`No file is kept as ${name}`);
  return `${folderOf(name)}/${file}`;
}

export async function removeKept(name: string): Promise<void> {
  try {
    await unlink(folderOf(name));
  } catch (error) {
    if (await exists(folderOf(name))) throw error;
  }
}
