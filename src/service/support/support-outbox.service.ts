import type { Upload } from '@pressrow/contract/media.type';
import type { NewSupportMessage } from '@pressrow/contract/support.type';
import { reconnectDelay } from '@pressrow/contract/time';
import { v4 as generateUuid } from 'uuid';
import { isPermanentRefusal } from '@/src/libs/failure';
import { createObservable } from '@/src/libs/observable';
import type { Observed, Unsubscribe } from '@/src/types/device.type';
import type {
  QueuedSupportMessage,
  SupportDraft,
  SupportFile,
} from '@/src/types/support.type';
import type { Session } from '../session.service';
import { readJson } from '../storage.service';
import { createFileUpload, finishFileUpload } from './support-file.service';

interface StoredState {
  draft: SupportDraft;
  /** Oldest first. */
  queue: QueuedSupportMessage[];
}

interface SupportOutboxState extends StoredState {
  /** False until the stored state has been read. The draft must not be edited before then. */
  isRestored: boolean;
  isSending: boolean;
}

interface SupportOutboxOptions {
  orgId: string;
  storageKey: string;
  sendMessage(message: NewSupportMessage): Promise<void>;
  onStorageError(error: unknown): void;
}

/** One thread's draft and unsent messages. Both survive a restart, and a retry reuses the message's `clientId`. */
export interface SupportOutbox extends Observed<SupportOutboxState> {
  /** Restores the stored state, and sends queued messages until the returned function is called. */
  startSending(): Unsubscribe;
  setDraftText(text: string): void;
  setDraftFile(file: SupportFile | null): void;
  enqueueDraft(): void;
  retryMessage(message: QueuedSupportMessage): void;
  removeMessage(message: QueuedSupportMessage): void;
  /** Sends queued messages without waiting for the retry delay. Never rejects. */
  flushQueue(): Promise<void>;
}

const EMPTY_DRAFT: SupportDraft = { text: '', file: null };

export function createSupportOutbox(
  { api, device, storage }: Session,
  { orgId, storageKey, sendMessage, onStorageError }: SupportOutboxOptions,
): SupportOutbox {
  const state = createObservable<SupportOutboxState>({
    draft: EMPTY_DRAFT,
    queue: [],
    isRestored: false,
    isSending: false,
  });
  let abortController = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function updateState(change: Partial<SupportOutboxState>): void {
    state.set({ ...state.current(), ...change });
  }

  function saveState(change: Partial<StoredState>): void {
    // After a stop, another outbox may own `storageKey`.
    if (abortController.signal.aborted) return;
    updateState(change);
    const { draft, queue } = state.current();
    storage
      .set(storageKey, JSON.stringify({ draft, queue }))
      .catch(onStorageError);
  }

  function updateMessage(
    clientId: string,
    change: Partial<QueuedSupportMessage>,
  ): void {
    const { queue } = state.current();
    saveState({
      queue: queue.map(message =>
        message.clientId === clientId ? { ...message, ...change } : message,
      ),
    });
  }

  function removeFile(file: SupportFile | null): void {
    if (file) device.files.remove(file.storedName).catch(onStorageError);
  }

  function removeMessage({ clientId, file }: QueuedSupportMessage): void {
    const { queue } = state.current();
    saveState({
      queue: queue.filter(message => message.clientId !== clientId),
    });
    removeFile(file);
  }

  /** Starts or resumes the upload of the message's file, and returns its object key. */
  async function uploadFile({
    clientId,
    file,
    uploadId,
  }: QueuedSupportMessage): Promise<string | undefined> {
    if (!file) return undefined;
    const upload = uploadId
      ? await api.get<Upload>(`/media/${uploadId}`)
      : await createFileUpload(api, orgId, file);
    updateMessage(clientId, { uploadId: upload.id });
    await finishFileUpload(device, file, upload, abortController.signal);
    return upload.objectKey;
  }

  /** Sends `message` or marks it as rejected. Throws an error that a retry can fix. */
  async function deliverMessage(message: QueuedSupportMessage): Promise<void> {
    const { clientId, text } = message;
    try {
      const attachmentKey = await uploadFile(message);
      await sendMessage({ clientId, text, attachmentKey });
      removeMessage(message);
    } catch (error) {
      // A 409 means that the upload's offset was out of date.
      if (!isPermanentRefusal(error) || error.status === 409) throw error;
      updateMessage(clientId, { rejectionReason: error.message });
    }
  }

  async function flushQueue(): Promise<void> {
    const { queue, isSending } = state.current();
    const message = queue.find(({ rejectionReason }) => !rejectionReason);
    if (!message || isSending || abortController.signal.aborted) return;
    if (retryTimer) clearTimeout(retryTimer);
    updateState({ isSending: true });
    try {
      await deliverMessage(message);
      failureCount = 0;
    } catch {
      failureCount++;
    }
    updateState({ isSending: false });
    if (failureCount === 0) await flushQueue();
    else retryTimer = setTimeout(flushQueue, reconnectDelay(failureCount));
  }

  async function restoreState(): Promise<void> {
    const storedState = await readJson<StoredState>(storage, storageKey).catch(
      onStorageError,
    );
    updateState({ ...storedState, isRestored: true });
  }

  return {
    current: state.current,
    subscribe: state.subscribe,
    flushQueue,
    removeMessage,
    startSending() {
      abortController = new AbortController();
      void restoreState().then(flushQueue);
      return () => abortController.abort();
    },
    setDraftText(text) {
      saveState({ draft: { ...state.current().draft, text } });
    },
    setDraftFile(file) {
      const { draft } = state.current();
      saveState({ draft: { ...draft, file } });
      removeFile(draft.file);
    },
    enqueueDraft() {
      const { draft, queue } = state.current();
      // A second tap can arrive before the send button is disabled.
      if (draft === EMPTY_DRAFT) return;
      const message = {
        ...draft,
        clientId: generateUuid(),
        uploadId: null,
        rejectionReason: null,
      };
      saveState({ draft: EMPTY_DRAFT, queue: [...queue, message] });
      void flushQueue();
    },
    retryMessage({ clientId }) {
      // The earlier upload may have expired, so a new one is started.
      updateMessage(clientId, { uploadId: null, rejectionReason: null });
      void flushQueue();
    },
  };
}
