import { colleagues } from './colleagues';
import type { DevFeature } from './feature.type';

export const FEATURES: DevFeature[] = [
  // Seeded, and shown on the dev page, in this order.
  colleagues,
];
