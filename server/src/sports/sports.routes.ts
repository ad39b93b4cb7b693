import type { AppContext } from '../context.type';

export function registerSports(_context: AppContext): void {}
