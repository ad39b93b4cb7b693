import { RadioRequest } from './radio-request';
import { RadioSocket } from './radio-socket';

/** Puts the app's two ways onto the network, axios's requests and sockets, under the signal switches. */
export function installRadio(): void {
  window.XMLHttpRequest = RadioRequest;
  window.WebSocket = RadioSocket;
}
