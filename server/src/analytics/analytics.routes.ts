import type { AppContext } from '../context.type';

export function registerAnalytics(_context: AppContext): void {}
