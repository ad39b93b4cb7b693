import {
  CachesDirectoryPath,
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as uuid } from 'uuid';

const LEFTOVER =
  /^scratch-|\.(jpe?g|png|gif|webp|hei[cf]|mp4|m4v|mov|3gp|webm)$/i;

/** Gives `work` a path with that file name, and removes whatever is there afterwards. */
export async function withScratchFile<Result>(
  name: string,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const folder = `${CachesDirectoryPath}/scratch-${uuid()}`;
  await mkdir(folder);
  try {
    return await work(`${folder}/${name}`);
  } finally {
    // The system may have emptied the cache first, which must not fail finished work.
    await Promise.allSettled([unlink(folder)]);
  }
}

/** The pickers, the resizer and the compressor each leave a copy behind, which for video soon fills a phone. */
export async function clearLeftovers(before: Date): Promise<void> {
  for (const folder of [CachesDirectoryPath, TemporaryDirectoryPath]) {
    const leftovers = (await readDir(folder)).filter(
      ({ name, mtime }) => LEFTOVER.test(name) && mtime && mtime < before,
    );
    await Promise.allSettled(leftovers.map(({ path }) => unlink(path)));
  }
}
