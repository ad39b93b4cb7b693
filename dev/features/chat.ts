import type { DevFeature } from './feature.type';

export const chatFeature: DevFeature = { name: 'Chat' };
