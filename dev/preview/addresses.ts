/** The app, filling the window. */
export const APP_PATH = '/preview/';
/** Stands for `pressrow://`, which a browser can't open. */
export const APP_LINK_PATH = '/preview/open.html#';
/** Whoever serves the preview answers this, so one build can talk to any server. */
export const SETTINGS_PATH = '/preview/settings.json';

export interface PreviewSettings {
  serverUrl: string;
}
