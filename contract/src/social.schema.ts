import Joi from 'joi';
import {
  callerKey,
  id,
  line,
  optionalLine,
  paging,
  prose,
  type Paging,
} from './field.schema';
import { TEXT_LIMITS } from './limits';
import type { PostFields } from './post.type';
import {
  SOCIAL_ITEM_STATES,
  SOCIAL_LIMITS,
  SOCIAL_NETWORKS,
  type SocialItemFilter,
  type SocialRuleInput,
  type SocialSettings,
} from './social.type';

const MAX_URL_LENGTH = 2000;

function createListSchema(
  maxCount: number,
  maxLength: number,
): Joi.ArraySchema {
  return Joi.array()
    .max(maxCount)
    .items(line({ max: maxLength }));
}

const postBody = prose({ max: TEXT_LIMITS.postBody });

export const socialItemFilterSchema = Joi.object<SocialItemFilter & Paging>({
  ...paging,
  state: Joi.string()
    .valid(...SOCIAL_ITEM_STATES)
    .empty(''),
  network: Joi.string()
    .valid(...SOCIAL_NETWORKS)
    .empty(''),
});

export const pastedLinkSchema = Joi.object<{ url: string }>({
  url: line({ min: 1, max: MAX_URL_LENGTH }).required(),
});

export const addItemSchema = Joi.object<{ body?: string }>({ body: postBody });

export const bulkItemsSchema = Joi.object<{
  action: 'dismiss' | 'restore';
  ids: string[];
}>({
  action: Joi.string().valid('dismiss', 'restore').required(),
  ids: Joi.array().min(1).max(SOCIAL_LIMITS.bulkItems).items(id).required(),
});

export const socialRuleSchema = Joi.object<Partial<SocialRuleInput>>({
  keywords: createListSchema(
    SOCIAL_LIMITS.keywordsPerRule,
    SOCIAL_LIMITS.termLength,
  ),
  sources: createListSchema(SOCIAL_LIMITS.sourcesPerRule, MAX_URL_LENGTH),
  autoPost: Joi.boolean(),
  sourcesOnly: Joi.boolean(),
});

export const socialSettingsSchema = Joi.object<Partial<SocialSettings>>({
  mutedAuthors: createListSchema(SOCIAL_LIMITS.mutedTerms, MAX_URL_LENGTH),
  mutedWords: createListSchema(
    SOCIAL_LIMITS.mutedTerms,
    SOCIAL_LIMITS.termLength,
  ),
  readBudget: Joi.number().integer().min(0).max(SOCIAL_LIMITS.maxReadBudget),
});

export const crossPostPreviewSchema = Joi.object<
  Pick<PostFields, 'headline' | 'body' | 'quoteBy'>
>({
  headline: optionalLine(TEXT_LIMITS.headline),
  body: postBody,
  quoteBy: optionalLine(TEXT_LIMITS.name),
});

export const confirmConnectionSchema = Joi.object<{
  grant: string;
  pageId?: string;
}>({
  grant: callerKey.required(),
  pageId: callerKey,
});
