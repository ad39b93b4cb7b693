// React Native provides a global WebSocket, which its Jest environment lacks.
globalThis.WebSocket = require('ws').WebSocket;

// The library's own Jest set-up.
jest.doMock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
