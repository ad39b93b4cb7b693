import type { AppContext } from '../context.type';

export function registerEarnings(_context: AppContext): void {}
