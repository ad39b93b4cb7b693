import type { ReactNode } from 'react';

export function ConnectionsPage(): ReactNode {
  return null;
}
