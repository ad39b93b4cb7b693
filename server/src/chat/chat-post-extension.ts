import type { AppContext } from '../context.type';
import type { PostExtension } from '../posts/post-extension.type';

export function createChatPostExtension(
  _context: AppContext,
): PostExtension<null> {
  return {
    dataSql: 'NULL',
    toConsoleFields: () => ({}),
    toPublicFields: () => ({}),
  };
}
