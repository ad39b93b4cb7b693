import Clipboard from '@react-native-clipboard/clipboard';
import {
  getBuildNumber,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import { defaultServerUrl } from '@/app.json';
import type { Device } from '@/src/types/device.type';
import { Camera } from './camera.component';
import { DatePicker } from './date-picker.component';
import { pickDocument, saveAs } from './documents';
import { toFileUri } from './file-uri';
import { getKeptFilePath, keepFile, removeKeptFile } from './kept-files';
import { keychain } from './keychain';
import { links } from './links';
import { fromGallery, recordVideo } from './media-pickers';
import { clearNotifications, notify } from './notifications';
import { permissions } from './permissions';
import { screenReader } from './screen-reader';
import { compressVideo, resizePhoto } from './shrink-media';
import { storage } from './storage';
import { foreground, online } from './system-state';
import { uploadPiece } from './upload-piece';
import { Video } from './video.component';
import { WebView } from './web-view.component';

export const nativeDevice: Device = {
  defaultServerUrl,
  keychain,
  storage,
  files: {
    keep: keepFile,
    uriOf: async name => toFileUri(await getKeptFilePath(name)),
    remove: removeKeptFile,
    uploadPiece,
    saveAs,
  },
  pickers: { recordVideo, fromGallery, document: pickDocument },
  resizePhoto,
  compressVideo,
  permissions,
  online,
  foreground,
  screenReader,
  links,
  clipboard: {
    copy: async text => Clipboard.setString(text),
    read: () => Clipboard.getString(),
  },
  notify,
  clearNotifications,
  details: () => ({
    appVersion: `${getVersion()} (${getBuildNumber()})`,
    system: `${getSystemName()} ${getSystemVersion()}`,
    model: getModel(),
  }),
  Camera,
  Video,
  WebView,
  DatePicker,
};
