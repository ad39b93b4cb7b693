import type { AppContext } from '../context.type';

export function registerChat(_context: AppContext): void {}
