import { EventEmitter } from 'node:events';

class Socket extends EventEmitter {
  active = true;
  connected = true;

  connect() {
    this.connected = true;
    this.emit('connect');
    return this;
  }

  disconnect() {
    this.connected = false;
    return this;
  }

  off(event, listener) {
    return event ? super.off(event, listener) : this.removeAllListeners();
  }
}

let currentSocket;

export function io() {
  currentSocket = new Socket();
  return currentSocket;
}

export function emitServerEvent(event, payload) {
  currentSocket.emit(event, payload);
}
