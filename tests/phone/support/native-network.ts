import assert from "node:assert/strict";
import { EventEmitter } from "node:events";

import { device, SERVER_URL } from "./device.ts";

const events = new EventEmitter().setMaxListeners(0);
let lastId = 0;

/** The native half of React Native's XMLHttpRequest, so that axios runs over the real other half. */
export default {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  abortRequest() {},
  async sendRequest(method, _name, url, headers, body, _type, incremental, _timeout, onCreated) {
    assert(url.startsWith(`${SERVER_URL}/`), `The app called ${url}`);
    const localUrl = device.localServer + url.slice(SERVER_URL.length);
    const id = ++lastId;
    const emit = (name, ...values) => events.emit(name, [id, ...values]);
    onCreated(id);
    try {
      const reply = await globalThis.outside.fetch(localUrl, { method, headers, body });
      emit("didReceiveNetworkResponse", reply.status, Object.fromEntries(reply.headers), url);
      const text = await reply.text();
      if (incremental) emit("didReceiveNetworkIncrementalData", text, text.length, -1);
      else emit("didReceiveNetworkData", text);
      emit("didCompleteNetworkResponse", null, false);
    } catch (error) {
      emit("didCompleteNetworkResponse", error.message, false);
    }
  },
};
