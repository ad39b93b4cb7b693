import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmState {
  /** The mounted confirm sheets. The last is on top, and asks. */
  hosts: string[];
  asking:
    (Question & { host?: string; answer(isConfirmed: boolean): void }) | null;
}

export const useConfirm = create<ConfirmState>(() => ({
  hosts: [],
  asking: null,
}));

/** Asks in a sheet, and answers once the sheet has gone. */
export function confirm(question: Question): Promise<boolean> {
  const { asking, hosts } = useConfirm.getState();
  if (asking) return Promise.resolve(false);
  return new Promise(resolve => {
    function answer(isConfirmed: boolean): void {
      useConfirm.setState({ asking: null });
      resolve(isConfirmed);
    }
    useConfirm.setState({
      asking: { ...question, host: hosts.at(-1), answer },
    });
  });
}

export function addConfirmHost(host: string): () => void {
  useConfirm.setState(({ hosts }) => ({ hosts: [...hosts, host] }));
  return () => {
    const { asking, hosts } = useConfirm.getState();
    useConfirm.setState({ hosts: hosts.filter(other => other !== host) });
    if (asking?.host === host) asking.answer(false);
  };
}
