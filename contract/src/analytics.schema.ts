import Joi from 'joi';
import {
  ANALYTICS_RANGES,
  MAX_POST_IDS_PER_REPORT,
  type AnalyticsRange,
  type VisitReport,
} from './analytics.type';
import { callerKey, id } from './field.schema';
import { HOUR, SECOND } from './time';

const MAX_SESSION_SECONDS = (12 * HOUR) / SECOND;

export const visitReportSchema = Joi.object<VisitReport>({
  visitId: callerKey.required(),
  seconds: Joi.number()
    .unsafe()
    .min(0)
    .custom((seconds: number) =>
      Math.min(Math.round(seconds), MAX_SESSION_SECONDS),
    )
    .default(0),
  postIds: Joi.array().items(id).max(MAX_POST_IDS_PER_REPORT).default([]),
});

export const analyticsQuerySchema = Joi.object<{ range: AnalyticsRange }>({
  range: Joi.string()
    .valid(...ANALYTICS_RANGES)
    .default('24h'),
});
