import { APP_PATH } from './addresses';
import { handToRunningApp } from './device/links';

if (await handToRunningApp(location.hash)) {
  document
    .querySelector('p')
    ?.replaceChildren('Opened in Pressrow. You can close this tab.');
  window.close();
} else {
  location.replace(APP_PATH + location.hash);
}
