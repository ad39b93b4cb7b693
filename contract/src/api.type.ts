/** Newest first. `next` is the cursor of the following page, null at the end. */
export interface Page<Item> {
  items: Item[];
  next: string | null;
}

/** A list within an event, with the event's stamp from the same snapshot. */
export interface StampedPage<Item> extends Page<Item> {
  stamp: number;
}

export interface PageQuery {
  cursor?: string;
  limit?: number;
}

export interface ErrorDetail {
  code: string;
  /** Fit to show. */
  message: string;
  /** A message for each field at fault, by its path. */
  fields?: Record<string, string>;
}

export interface ErrorBody {
  error: ErrorDetail;
}
