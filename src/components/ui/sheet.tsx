import type { PropsWithChildren, ReactNode } from 'react';
import { ConfirmSheet } from './confirm-sheet';
import { ScrollBody } from './screen';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

/** A bottom sheet whose content scrolls. Toasts show behind it, so put its failures in a `Banner`. */
export function Sheet({
  footer,
  children,
  ...frame
}: PropsWithChildren<SheetFrameProps & { footer?: ReactNode }>): ReactNode {
  return (
    <SheetFrame {...frame}>
      <ScrollBody footer={footer}>{children}</ScrollBody>
      {frame.isOpen && <ConfirmSheet />}
    </SheetFrame>
  );
}
