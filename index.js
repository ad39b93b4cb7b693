import 'react-native-get-random-values';
import './global.css';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { nativeDevice } from './src/native/native-device';
import { clearLeftovers } from './src/native/scratch';

function Pressrow() {
  return createElement(App, { device: nativeDevice });
}

AppRegistry.registerComponent(name, () => Pressrow);
void clearLeftovers(new Date());
