import type { ReactNode } from 'react';

export function StaffThreadPage(): ReactNode {
  return null;
}
