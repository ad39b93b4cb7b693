import Joi from 'joi';
import { id, line } from './field.schema';
import { MEDIA_KINDS, type NewUpload } from './media.type';

export const newUploadSchema = Joi.object<NewUpload>({
  orgId: id.required(),
  kind: Joi.string()
    .valid(...MEDIA_KINDS)
    .required(),
  contentType: line({ min: 1, max: 200 }).required(),
  bytes: Joi.number().integer().min(1).required(),
  fileName: line({ min: 1, max: 200 }),
});
