import type { ReactNode } from 'react';

export function PayoutPage(): ReactNode {
  return null;
}
