import Joi from 'joi';
import { paging } from './field.schema';

export interface EarningsQuery {
  /** The month and currency of the previous page's last row, such as 2027-03_EUR. */
  cursor?: string;
  limit: number;
}

export const earningsQuerySchema = Joi.object<EarningsQuery>({
  cursor: Joi.string()
    .empty('')
    .pattern(/^\d{4}-\d\d_[A-Z]{3}$/, 'the `next` of an earlier page'),
  limit: paging.limit,
});
