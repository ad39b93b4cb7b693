import type { AppContext } from '../context.type';

export function registerSupport(_context: AppContext): void {}
