import type { AppContext } from '../context.type';

export function registerSocial(_context: AppContext): void {}
