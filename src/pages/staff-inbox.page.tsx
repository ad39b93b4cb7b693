import type { ReactNode } from 'react';

export function StaffInboxPage(): ReactNode {
  return null;
}
