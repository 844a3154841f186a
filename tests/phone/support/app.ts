import { format } from "node:util";

import "@kerbhound/field-app";
import { useSessionStore } from "@kerbhound/field-app/lib/session/session-store";
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { AppState, DeviceEventEmitter, Linking } from "react-native";

import { device, resetDevice } from "./device.ts";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));

export const TOKEN_KEY = "kerbhound.token";
const [[ProductionRoot]] = registerRootComponent.mock.calls;

// With a cold cache, a screen's modules are compiled as it first renders.
configure({ asyncUtilTimeout: 60_000 });

const complaints = [];
for (const level of ["warn", "error"])
  jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});
Linking.getInitialURL.mockImplementation(async () => device.link);

beforeEach(() => {
  // Replies and polls arrive when they will, as on a phone, and not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.currentState = "active";
  resetDevice();
});

afterEach(async () => {
  await act(async () => useSessionStore.setState(useSessionStore.getInitialState()));
  expect(complaints.splice(0)).toEqual([]);
});

/** Renders what the production entry registered. With a token, its holder is signed in already. */
export function launch(token = undefined, path = undefined, root = createElement(ProductionRoot)) {
  if (token) device.keychain.set(TOKEN_KEY, token);
  device.link = path ? `kerbhound:/${path}` : null;
  render(root);
}

export async function leaveAndReturn() {
  for (const state of ["background", "active"]) {
    AppState.currentState = state;
    await act(async () => appStateListeners.forEach((listener) => listener(state)));
  }
}

export function setDarkMode() {
  device.colorScheme = "dark";
  act(() => void DeviceEventEmitter.emit("appearanceChanged", { colorScheme: "dark" }));
}

/** Of several, the last, which lies on top. */
export async function press(name, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
