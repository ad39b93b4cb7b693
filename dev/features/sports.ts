import type { DevFeature } from './feature.type';

export const sportsFeature: DevFeature = { name: 'Sports' };
