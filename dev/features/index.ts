import { analyticsFeature } from './analytics';
import { chatFeature } from './chat';
import { colleagues } from './colleagues';
import { earningsFeature } from './earnings';
import type { DevFeature } from './feature.type';
import { socialFeature } from './social';
import { sportsFeature } from './sports';
import { supportFeature } from './support';

/** Seeded, and shown on the dev page, in this order. */
export const FEATURES: DevFeature[] = [
  colleagues,
  chatFeature,
  socialFeature,
  sportsFeature,
  analyticsFeature,
  earningsFeature,
  supportFeature,
];
