// React Native provides a global WebSocket, which its Jest environment lacks.
globalThis.WebSocket = require('ws').WebSocket;

// Node has these, and Hermes does not.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}

// The library's own Jest set-up.
jest.doMock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.doMock('react-native/Libraries/Modal/Modal', () => ({
  default: require('./ios-modal').IosModal,
}));
