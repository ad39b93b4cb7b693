import { pagingSchema } from '@pressrow/contract/field.schema';
import {
  socialRuleSchema,
  socialSettingsSchema,
} from '@pressrow/contract/social.schema';
import {
  authorizeEvent,
  authorizeRow,
  defineEventResource,
} from '../../accounts/access';
import type { AppContext } from '../../context.type';
import { loadStampedPage } from '../../live/change.queries';
import { parseInput } from '../../platform/validation';
import { stopAutoPost } from './auto-post.service';
import { listRulePage } from './rule.queries';
import {
  createRule,
  deleteRule,
  previewRule,
  updateRule,
} from './rule.service';
import {
  getSocialStatus,
  updateSocialSettings,
} from './social-settings.service';

const RULE_RESOURCE = defineEventResource('rule', 'social_rules');

export function registerRuleRoutes(context: AppContext): void {
  const { api, db } = context;

  api.get('/events/:id/social-rules', async (request, response) => {
    const { eventId } = await authorizeEvent(context, request, 'social.curate');
    const paging = parseInput(pagingSchema, request.query);
    response.json(
      await loadStampedPage(db, eventId, () =>
        listRulePage(db, eventId, paging),
      ),
    );
  });

  api.post('/events/:id/social-rules', async (request, response) => {
    const { eventId } = await authorizeEvent(context, request, 'social.curate');
    const input = parseInput(socialRuleSchema, request.body);
    response.status(201).json(await createRule(context, eventId, input));
  });

  api.post('/events/:id/social-rules/preview', async (request, response) => {
    const { eventId } = await authorizeEvent(context, request, 'social.curate');
    const input = parseInput(socialRuleSchema, request.body);
    response.json(await previewRule(context, eventId, input));
  });

  api.patch('/social-rules/:id', async (request, response) => {
    const { eventId } = await authorizeRow(
      context,
      request,
      RULE_RESOURCE,
      'social.curate',
    );
    const changes = parseInput(socialRuleSchema, request.body);
    response.json(
      await updateRule(context, eventId, request.params.id, changes),
    );
  });

  api.delete('/social-rules/:id', async (request, response) => {
    const { eventId } = await authorizeRow(
      context,
      request,
      RULE_RESOURCE,
      'social.curate',
    );
    await deleteRule(context, eventId, request.params.id);
    response.status(204).end();
  });

  api.get('/events/:id/social', async (request, response) => {
    const { eventId } = await authorizeEvent(context, request, 'social.curate');
    response.json(await getSocialStatus(context, eventId));
  });

  api.patch('/events/:id/social', async (request, response) => {
    const { eventId } = await authorizeEvent(context, request, 'social.curate');
    await updateSocialSettings(
      context,
      eventId,
      parseInput(socialSettingsSchema, request.body),
    );
    response.json(await getSocialStatus(context, eventId));
  });

  api.post('/events/:id/social/stop-auto-post', async (request, response) => {
    const { eventId } = await authorizeEvent(context, request, 'social.curate');
    await stopAutoPost(context, eventId);
    response.json(await getSocialStatus(context, eventId));
  });
}
