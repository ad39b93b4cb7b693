import type { DevFeature } from './feature.type';

export const supportFeature: DevFeature = { name: 'Support' };
