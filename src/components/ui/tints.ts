/** The ground that each colour of text is readable on. */
export const TINTS = {
  primary: 'bg-tint',
  muted: 'bg-sunken',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
} as const;

export type Tint = keyof typeof TINTS;
