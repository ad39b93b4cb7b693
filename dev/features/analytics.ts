import type { DevFeature } from './feature.type';

export const analyticsFeature: DevFeature = { name: 'Analytics' };
