import type { AppContext } from '../context.type';
import { registerConnections } from './connections/connection.routes';
import { createCrossPostJob } from './cross-posts/cross-post.job';
import { registerCrossPostRoutes } from './cross-posts/cross-post.routes';
import { registerRemoteJob } from './remote-job';
import { createAutoPostJob } from './rules/auto-post.service';
import { registerRuleRoutes } from './rules/rule.routes';
import { createSourcePollJob } from './rules/source-poll.job';
import { createDeletionCheckJob } from './stream/deletion-check.job';
import { registerItemImages } from './stream/item-image.routes';
import { createItemChangeSource } from './stream/item.queries';
import { registerItemRoutes } from './stream/item.routes';
import { createLinkCheckJob } from './stream/link-check.job';

export function registerSocial(context: AppContext): void {
  context.live.changeSources.push(createItemChangeSource(context));
  registerConnections(context);
  registerItemRoutes(context);
  registerItemImages(context);
  registerRuleRoutes(context);
  registerCrossPostRoutes(context);
  registerRemoteJob(context, createSourcePollJob(context));
  registerRemoteJob(context, createCrossPostJob(context));
  registerRemoteJob(context, createDeletionCheckJob(context));
  registerRemoteJob(context, createLinkCheckJob(context));
  context.jobs.push(createAutoPostJob(context));
}
