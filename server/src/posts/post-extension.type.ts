import type { Post } from '@pressrow/contract/post.type';
import type { PublicPost } from '@pressrow/contract/public.type';
import type { EventTransaction } from '../live/live.type';

/** What another feature adds to every post, so that `posts` does not import that feature. */
export interface PostExtension<Data = unknown> {
  /** An SQL expression over the current `posts` row. Its value, converted to JSON, is passed as `data`. */
  dataSql: string;
  /** Returns a query for the ids of event $1's posts in which this feature shows text that is LIKE `patternSql`. */
  buildSearchSql?(patternSql: string): string;
  toConsoleFields(data: Data): Partial<Post>;
  toPublicFields(data: Data): Partial<PublicPost>;
  /** Runs in the transaction that first publishes `post`. */
  handlePublish?(transaction: EventTransaction, post: Post): Promise<void>;
  /** Runs in the transaction that deletes `post`, before its content is erased. */
  handleDelete?(transaction: EventTransaction, post: Post): Promise<void>;
}
