/** Creates a WebSocket class whose instances a test opens, feeds and closes. */
export function createFakeWebSocketClass() {
  return class FakeWebSocket {
    static CONNECTING = 0;
    static OPEN = 1;
    static CLOSED = 3;
    static instances = [];

    readyState = FakeWebSocket.CONNECTING;
    sentMessages = [];

    constructor(url) {
      this.url = url;
      FakeWebSocket.instances.push(this);
    }

    send(data) {
      this.sentMessages.push(JSON.parse(data));
    }

    close() {
      this.readyState = FakeWebSocket.CLOSED;
    }

    emitOpen() {
      this.readyState = FakeWebSocket.OPEN;
      this.onopen?.({});
    }

    emitMessage(message) {
      this.onmessage?.({ data: JSON.stringify(message) });
    }

    emitClose(code = 1006) {
      this.readyState = FakeWebSocket.CLOSED;
      this.onclose?.({ code });
    }
  };
}
