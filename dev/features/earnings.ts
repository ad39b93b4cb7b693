import type { DevFeature } from './feature.type';

export const earningsFeature: DevFeature = { name: 'Earnings' };
