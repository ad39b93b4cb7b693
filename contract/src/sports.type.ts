import type { RowChange } from './change.type';

export type IncidentChange = RowChange<
  'pbp.incident',
  { id: string; stamp: number }
>;

export interface SportsPostFields {
  incident?: null;
}
