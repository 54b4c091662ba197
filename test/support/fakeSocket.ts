import { EventEmitter } from "node:events";

/** Stands in for the socket.io client. `receive` delivers a server event; `emit` and `emitWithAck` record the client's. */
class FakeSocket {
    private readonly listeners = new EventEmitter();
    connected = false;
    active = false;
    emit = jest.fn();
    emitWithAck = jest.fn();

    on(eventName: string, listener: (...payload: unknown[]) => void) {
        this.listeners.on(eventName, listener);
        return this;
    }

    off(eventName: string, listener: (...payload: unknown[]) => void) {
        this.listeners.off(eventName, listener);
        return this;
    }

    timeout() {
        return this;
    }

    connect() {
        this.connected = this.active = true;
        this.receive("connect");
        return this;
    }

    disconnect() {
        this.connected = this.active = false;
        return this;
    }

    receive(eventName: string, ...payload: unknown[]) {
        this.listeners.emit(eventName, ...payload);
    }
}

export const fakeSocket = new FakeSocket();
