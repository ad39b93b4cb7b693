import type { DevFeature } from './feature.type';

export const socialFeature: DevFeature = { name: 'Social' };
