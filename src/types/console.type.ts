import type { EventRecord } from '@pressrow/contract/event.type';
import type { Role } from '@pressrow/contract/roles';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

export interface PaneProps {
  /** A pane stays mounted once opened, so that it keeps its place and its typed text. */
  isVisible: boolean;
}

export interface ConsoleTab {
  /** Also the `?tab=` of a link to the console. */
  key: string;
  label: ParseKeys;
  isShown(role: Role, event: EventRecord): boolean;
  /** Runs for as long as the console is open, whichever tab is chosen. */
  useCount?(): number;
  Pane: ComponentType<PaneProps>;
}
