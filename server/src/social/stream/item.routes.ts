import {
  addItemSchema,
  bulkItemsSchema,
  pastedLinkSchema,
  socialItemFilterSchema,
} from '@pressrow/contract/social.schema';
import {
  authorizeEvent,
  authorizeRow,
  defineEventResource,
} from '../../accounts/access';
import type { AppContext } from '../../context.type';
import { parseInput } from '../../platform/validation';
import {
  addItem,
  applyBulkAction,
  applyItemAction,
  ITEM_ACTIONS,
} from './curation.service';
import { listItems } from './item.queries';
import { importPastedLink } from './pasted-link.service';

const ITEM_RESOURCE = defineEventResource('social item', 'social_items');

export function registerItemRoutes(context: AppContext): void {
  const { api } = context;

  api.get('/events/:id/social-items', async (request, response) => {
    const { eventId } = await authorizeEvent(context, request, 'social.curate');
    response.json(
      await listItems(
        context,
        eventId,
        parseInput(socialItemFilterSchema, request.query),
      ),
    );
  });

  api.post('/events/:id/social-items', async (request, response) => {
    const actor = await authorizeEvent(context, request, 'social.curate');
    const { url } = parseInput(pastedLinkSchema, request.body);
    const { item, isRepeat } = await importPastedLink(context, actor, url);
    response.status(isRepeat ? 200 : 201).json(item);
  });

  api.post('/events/:id/social-items/bulk', async (request, response) => {
    const { eventId } = await authorizeEvent(context, request, 'social.curate');
    const items = await applyBulkAction(
      context,
      eventId,
      parseInput(bulkItemsSchema, request.body),
    );
    response.json({ items, next: null });
  });

  api.post('/social-items/:id/add', async (request, response) => {
    const actor = await authorizeRow(
      context,
      request,
      ITEM_RESOURCE,
      'social.curate',
    );
    const { body } = parseInput(addItemSchema, request.body);
    const { post, isRepeat } = await addItem(
      context,
      actor,
      request.params.id,
      body,
    );
    response.status(isRepeat ? 200 : 201).json(post);
  });

  for (const action of ITEM_ACTIONS) {
    api.post(`/social-items/:id/${action}`, async (request, response) => {
      const { eventId } = await authorizeRow(
        context,
        request,
        ITEM_RESOURCE,
        'social.curate',
      );
      response.json(
        await applyItemAction(context, eventId, request.params.id, action),
      );
    });
  }
}
