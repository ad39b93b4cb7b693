import {
  UUID_PATTERN,
  VALIDATION_OPTIONS,
} from '@pressrow/contract/field.schema';
import type Joi from 'joi';
import { HttpError } from './http-error';

const MAX_REPORTED_FIELDS = 10;

/** Joi recompiles message templates passed to `validate`, so they are attached to each schema once. */
const configuredSchemas = new WeakMap<Joi.Schema, Joi.Schema>();

/** Converts the field path "startsAt" to "Starts at". */
function formatFieldLabel(path: string): string {
  const label = path.replace(/[A-Z]/g, ' $&').toLowerCase();
  return label.charAt(0).toUpperCase() + label.slice(1);
}

/** Returns `input` as normalized by `schema`, or throws a 422 that names each invalid field. */
export function parseInput<Value>(
  schema: Joi.Schema<Value>,
  input: unknown,
): Value {
  const configuredSchema =
    configuredSchemas.get(schema) ?? schema.prefs(VALIDATION_OPTIONS);
  configuredSchemas.set(schema, configuredSchema);
  const { value, error } = configuredSchema.validate(input ?? {});
  if (!error) return value;
  const fields: Record<string, string> = {};
  for (const { path, message } of error.details.slice(0, MAX_REPORTED_FIELDS)) {
    fields[path.join('.') || 'request'] ??= message;
  }
  const summary = Object.entries(fields)
    .map(([path, message]) => `${formatFieldLabel(path)}: ${message}`)
    .join('. ');
  throw new HttpError(422, 'invalid', summary, { fields });
}

/** Returns null when `value` is not a UUID. As a query parameter, null matches no row. */
export function parseUuid(value: unknown): string | null {
  return typeof value === 'string' && UUID_PATTERN.test(value)
    ? value.toLowerCase()
    : null;
}
