import type { AppContext } from '../context.type';
import type { PostExtension } from '../posts/post-extension.type';

export function createSocialPostExtension(
  _context: AppContext,
): PostExtension<null> {
  return {
    dataSql: 'NULL',
    toConsoleFields: () => ({}),
    toPublicFields: () => ({}),
  };
}
