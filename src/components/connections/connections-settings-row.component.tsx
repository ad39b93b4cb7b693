import type { ReactNode } from 'react';

export function ConnectionsSettingsRow(): ReactNode {
  return null;
}
