import '@/global.css';
import './fonts.css';
import './preview.css';
import { colorScheme } from 'nativewind';
import { AppRegistry } from 'react-native';
import App from '@/App';
import { SETTINGS_PATH, type PreviewSettings } from './addresses';
import { browserDevice } from './device/browser-device';
import { installRadio } from './device/radio';

// On a phone NativeWind follows the system by itself. In a browser it waits to be told.
const systemIsDark = matchMedia('(prefers-color-scheme: dark)');
function followSystemScheme(): void {
  colorScheme.set(systemIsDark.matches ? 'dark' : 'light');
}

const settings: PreviewSettings = await (await fetch(SETTINGS_PATH)).json();

followSystemScheme();
systemIsDark.addEventListener('change', followSystemScheme);
installRadio();
AppRegistry.registerComponent('Pressrow', () => App);
AppRegistry.runApplication('Pressrow', {
  rootTag: document.getElementById('root'),
  initialProps: { device: browserDevice(settings.serverUrl) },
});
