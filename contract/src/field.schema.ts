import Joi from 'joi';
import {
  MAX_BYTES_PER_CHARACTER,
  MAX_PAGE_SIZE,
  PAGE_SIZE,
  TEXT_LIMITS,
} from './limits';
import { cleanText, countBytes, countCharacters, isBlank } from './text';

/** Give these to every validation, so that a form and the server word a fault alike. */
export const VALIDATION_OPTIONS: Joi.ValidationOptions = {
  abortEarly: false,
  stripUnknown: { objects: true },
  errors: { wrap: { label: false, array: false } },
  messages: {
    'any.required': 'Required',
    'any.only': 'Must be one of: {{#valids}}',
    'array.base': 'Must be a list',
    'array.max': 'At most {{#limit}}',
    'array.min': 'At least {{#limit}}',
    'array.unique': 'Listed twice',
    'boolean.base': 'Must be true or false',
    'number.base': 'Must be a number',
    'number.integer': 'Must be a whole number',
    'number.max': 'At most {{#limit}}',
    'number.min': 'At least {{#limit}}',
    'object.base': 'Must be a JSON object',
    'string.base': 'Must be text',
    'string.email': 'Enter a valid e-mail address',
    'string.empty': 'Required',
    'string.max': 'At most {{#limit}} characters',
    'string.min': 'At least {{#limit}} characters',
    'string.pattern.name': 'Must be {{#name}}',
  },
};

interface Length {
  min?: number;
  max: number;
}

function checkLength(
  text: string,
  { min = 0, max }: Length,
  helpers: Joi.CustomHelpers,
): string | Joi.ErrorReport {
  if (min > 0 && isBlank(text))
    return helpers.error(min > 1 ? 'string.min' : 'string.empty', {
      limit: min,
    });
  // A character is at least one code unit, so short text needs no counting.
  if (
    text.length > max &&
    (countBytes(text) > max * MAX_BYTES_PER_CHARACTER ||
      countCharacters(text) > max)
  ) {
    return helpers.error('string.max', { limit: max });
  }
  if (min > 1 && countCharacters(text) < min)
    return helpers.error('string.min', { limit: min });
  return text;
}

function text(
  length: Length,
  tidy: (typed: string) => string,
): Joi.StringSchema {
  // min(0) lets the empty string through to the length check.
  return Joi.string()
    .min(0)
    .custom((typed: string, helpers) =>
      checkLength(tidy(typed), length, helpers),
    );
}

/** Text of any number of lines, kept as typed. */
export function prose(length: Length): Joi.StringSchema {
  return text(length, cleanText);
}

/** One line, such as a title or a name, without the space around it. */
export function line(length: Length): Joi.StringSchema {
  return text(length, typed => cleanText(typed).replace(/\n+/g, ' ').trim());
}

/** A line that may be left out. Blank means null. */
export function optionalLine(max: number): Joi.StringSchema {
  return line({ max })
    .custom((value: string) => value || null)
    .allow(null);
}

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const id = Joi.string().lowercase().pattern(UUID_PATTERN, 'an id');

/** A name that the caller made up, such as a `clientId`. */
export const callerKey = line({ min: 1, max: 200 }).max(200);

export const email = Joi.string()
  .trim()
  .max(254)
  // Joi's `lowercase()` uses the default locale, and Turkish maps "I" to "ı".
  .custom((typed: string) => cleanText(typed).toLowerCase())
  .email({ tlds: false });

export const webAddress = line({ min: 1, max: 2000 })
  .max(2000)
  .pattern(
    /^https?:\/\/[^\s/?#@]+([/?#]\S*)?$/i,
    'a web address that starts with https:// or http://',
  );

const INSTANT =
  /^([1-8]\d{3}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

/** A moment with its zone, given back in UTC. Without a zone it would be a guess. */
export const instant = Joi.string().custom((value: string, helpers) => {
  const day = INSTANT.exec(value)?.[1];
  // Date would turn 30 February into a day in March.
  const isReal =
    day &&
    !Number.isNaN(Date.parse(value)) &&
    new Date(day).toISOString().startsWith(day);
  return isReal
    ? new Date(value).toISOString()
    : helpers.error('string.pattern.name', {
        name: 'a time with its zone, such as 2027-03-01T18:30:00Z',
      });
});

export const stamp = Joi.number().integer().min(0);

export const search = line({ max: TEXT_LIMITS.search }).empty('');

/** The paging fields of a list whose cursor is its last row's position. */
export const paging = {
  cursor: stamp
    .empty('')
    .messages({ 'number.base': 'Must be the `next` of an earlier page' }),
  limit: Joi.number()
    .integer()
    .min(1)
    .empty('')
    .custom((limit: number) => Math.min(limit, MAX_PAGE_SIZE))
    .default(PAGE_SIZE),
};

export interface Paging {
  cursor?: number;
  limit: number;
}

export const pagingSchema = Joi.object<Paging>(paging);
export const sinceSchema = Joi.object<{ since: number }>({
  since: stamp.required(),
});
