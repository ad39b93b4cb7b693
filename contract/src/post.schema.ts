import Joi from 'joi';
import {
  callerKey,
  id,
  instant,
  optionalLine,
  paging,
  prose,
  search,
  type Paging,
} from './field.schema';
import { MEDIA_LIMITS, TEXT_LIMITS } from './limits';
import type { MediaWords } from './media.type';
import type { NewPost, Post, PostEdit } from './post.type';

export const mediaTextSchema = Joi.object<MediaWords>({
  caption: prose({ max: TEXT_LIMITS.caption }).empty(null),
  credit: prose({ max: TEXT_LIMITS.credit }).empty(null),
  alt: prose({ max: TEXT_LIMITS.alt }).empty(null),
});

const postFields = {
  body: prose({ max: TEXT_LIMITS.postBody }),
  headline: optionalLine(TEXT_LIMITS.headline),
  quoteBy: optionalLine(TEXT_LIMITS.name),
  media: Joi.array()
    .max(MEDIA_LIMITS.perPost)
    .items(Joi.object({ id: id.required() }).concat(mediaTextSchema))
    .unique('id'),
  pinned: Joi.boolean(),
  keyMoment: Joi.boolean(),
  crossPost: Joi.object({ twitter: Joi.boolean(), facebook: Joi.boolean() }),
  state: Joi.string().valid('draft', 'published'),
};

export const newPostSchema = Joi.object<NewPost>({
  ...postFields,
  clientId: callerKey.required(),
  createdAt: instant,
  sentAt: instant,
});

export const postEditSchema = Joi.object<PostEdit>({
  ...postFields,
  version: Joi.number().integer().min(0).required(),
  editId: callerKey,
  correction: optionalLine(TEXT_LIMITS.correction),
});

export const clientIdSchema = Joi.object<{ clientId: string }>({
  clientId: callerKey.required(),
});

export interface PostFilter extends Paging {
  q?: string;
  state?: Post['state'];
}

export const postFilterSchema = Joi.object<PostFilter>({
  ...paging,
  q: search,
  state: postFields.state,
});
