import { addCleanup } from "@tests/support/cleanups";

/** Replaces the global WebSocket for one test. Returns the list of the sockets that get opened. */
export function installFakeSockets() {
  const sockets = [];
  const originalWebSocket = global.WebSocket;

  global.WebSocket = class FakeSocket {
    sentMessages = [];
    isClosed = false;

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }

    send(message) {
      this.sentMessages.push(JSON.parse(message));
    }

    close() {
      this.isClosed = true;
    }

    /** The server accepts the connection and the token. */
    accept() {
      this.onopen();
      this.sendQueueEvent();
    }

    sendQueueEvent() {
      this.onmessage({ data: JSON.stringify({ type: "queue_changed" }) });
    }

    closeFromServer(code = 1006) {
      this.isClosed = true;
      this.onclose({ code });
    }
  };
  addCleanup(() => {
    global.WebSocket = originalWebSocket;
  });
  return sockets;
}
