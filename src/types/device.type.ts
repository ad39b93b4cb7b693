import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

/** A value that the system changes. Listeners hear only of changes. */
export interface Observed<Value> {
  current(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  /** Resolves once the value is on disk. */
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface DeviceStorage extends KeyValueStore {
  entries(prefix: string): Promise<[key: string, value: string][]>;
}

/** A photo or video in a folder that the system may empty at any time. Its size is as it is shown, upright. */
export interface CapturedMedia {
  kind: 'photo' | 'video';
  uri: string;
  width: number;
  height: number;
  durationSec: number | null;
}

export interface PickedDocument {
  uri: string;
  name: string;
  contentType: string;
}

export interface PieceUpload {
  /** A kept file. */
  name: string;
  start: number;
  length: number;
  url: string;
  headers: Record<string, string>;
  onProgress(sentBytes: number): void;
  /** Aborting rejects the upload at once. */
  signal: AbortSignal;
}

/** The app's own lasting folder. Files go by name, since the folder's path can change between launches. */
export interface DeviceFiles {
  /** Moves the temporary file at `uri` into the directory, replacing any file called `name`. Returns its size in bytes. */
  keep(uri: string, name: string): Promise<number>;
  /** An address that `Image`, `Video`, `resizePhoto` and `compressVideo` can read. Good until the app closes. */
  uriOf(name: string): Promise<string>;
  /** Removing a file that isn't there is no error. */
  remove(name: string): Promise<void>;
  /** PUTs part of a file. Resolves with any HTTP reply, and rejects when none came. */
  uploadPiece(piece: PieceUpload): Promise<{ status: number; body: string }>;
  /** Lets the user save a text file where they like. False when they cancel. */
  saveAs(file: {
    name: string;
    contentType: string;
    text: string;
  }): Promise<boolean>;
}

export interface CameraHandle {
  takePhoto(): Promise<CapturedMedia>;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  facing: 'back' | 'front';
  style: StyleProp<ViewStyle>;
  onError(): void;
}

export interface VideoProps {
  uri: string;
  style: StyleProp<ViewStyle>;
  onError(): void;
}

/** Holds the unsaved input of a page's form outside the web view. */
export interface WebFormDraft {
  /** By field name. Filled into the form of each page that loads. */
  values: Record<string, string> | null;
  /** Called with all fields after each edit, and with null when a page without a form loads. */
  onChange(values: WebFormDraft['values']): void;
}

export interface WebViewProps {
  source: { uri: string } | { html: string; baseUrl: string };
  /** For screen readers. */
  title: string;
  formDraft?: WebFormDraft;
  onLoad(): void;
  onError(): void;
}

/** A dialog. */
export interface DatePickerProps {
  open: boolean;
  mode: 'date' | 'datetime';
  value: Date;
  title: string;
  confirmText: string;
  cancelText: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface LocalNotification {
  /** A later one with the same id replaces it. */
  id: string;
  title: string;
  body: string;
  /** Handed to `links` listeners when it is tapped. */
  link: string;
}

export type DevicePermission = 'camera' | 'microphone' | 'notifications';

/** All that the app asks of the phone or tablet. The entry point hands one to `App`. */
export interface Device {
  /** The server that Sign-in offers first. */
  defaultServerUrl: string;
  keychain: KeyValueStore;
  storage: DeviceStorage;
  files: DeviceFiles;
  /** Each gives nothing when the user cancels. */
  pickers: {
    recordVideo(maxSeconds: number): Promise<CapturedMedia | null>;
    fromGallery(limit: number): Promise<CapturedMedia[]>;
    document(): Promise<PickedDocument | null>;
  };
  /** An upright JPEG without metadata, never enlarged. */
  resizePhoto(photo: CapturedMedia, longEdge: number): Promise<CapturedMedia>;
  /** An MP4, never enlarged. */
  compressVideo(
    video: CapturedMedia,
    shortEdge: number,
    onProgress: (fraction: number) => void,
  ): Promise<CapturedMedia>;
  permissions: {
    /** Asks if the system still allows asking. True when granted. */
    request(permission: DevicePermission): Promise<boolean>;
    openSettings(): Promise<void>;
  };
  online: Observed<boolean>;
  foreground: Observed<boolean>;
  screenReader: {
    isEnabled: Observed<boolean>;
    /** Speaks `message` after the current speech. Has no effect unless `isEnabled`. */
    announce(message: string): void;
  };
  links: {
    /** In the system's browser. */
    open(url: string): Promise<void>;
    /** Hears each `pressrow://` link that reaches the app, starting with the one that launched it. */
    subscribe(listener: (link: string) => void): Unsubscribe;
  };
  clipboard: { copy(text: string): Promise<void>; read(): Promise<string> };
  notify(notification: LocalNotification): Promise<void>;
  clearNotifications(): Promise<void>;
  details(): { appVersion: string; system: string; model: string };
  Camera: ComponentType<CameraProps>;
  /** Plays at once, with controls. */
  Video: ComponentType<VideoProps>;
  /** Fills its parent. */
  WebView: ComponentType<WebViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
