import type { ReactNode } from 'react';

export function EarningsPage(): ReactNode {
  return null;
}
