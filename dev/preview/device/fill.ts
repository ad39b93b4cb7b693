import type { CSSProperties } from 'react';

/** A native view has no size of its own: it takes the one that the app lays out for it. */
export const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
};
