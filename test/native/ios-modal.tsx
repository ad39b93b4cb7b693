import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
} from 'react';
import { View, type ModalProps } from 'react-native';

const NestingDepth = createContext(0);
let presentedCount = 0;

/** Throws where UIKit would refuse to present: beside another modal, even one whose dismissal has just begun. */
function Presentation({ children }: PropsWithChildren) {
  const depth = useContext(NestingDepth);
  useEffect(() => {
    if (presentedCount > depth)
      throw new Error('A modal was presented beside another modal');
    presentedCount += 1;
    return () => void setImmediate(() => (presentedCount -= 1));
  }, [depth]);
  return (
    <NestingDepth value={depth + 1}>
      <View testID="modal">{children}</View>
    </NestingDepth>
  );
}

/** Replaces the preset's Modal, which has neither iOS's presentation rule nor its `onDismiss` event. */
export function IosModal({ visible = true, onDismiss, children }: ModalProps) {
  const [wasPresented, setWasPresented] = useState(visible);
  if (visible && !wasPresented) setWasPresented(true);
  const notifyDismissed = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (wasPresented && !visible) setImmediate(() => notifyDismissed());
  }, [wasPresented, visible]);
  return visible && <Presentation>{children}</Presentation>;
}
