import { latToWorldY, lngToWorldX } from "@kerbhound/domain/geo";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { device } from "./device.ts";

const SIZE = { width: 400, height: 800 };

/** The views that react-native-maps hands to Google's map, on either system. */
function nativeViews(kind) {
  const names = [`RNMaps${kind}`, `RNMapsGoogle${kind}`, `AIRGoogleMap${kind}`];
  return screen.root.findAll((node) => names.includes(node.type));
}

export function sendToMap(handler, nativeEvent = {}) {
  act(() => void nativeViews("MapView")[0].props[handler]({ nativeEvent }));
}

/** Lays the map's screen out and lets the map load, which no test renderer does by itself. */
export async function loadMap() {
  await screen.findByRole("button", { name: "Settings" });
  const [ground] = screen.root.findAll(({ props }) => props.role === "main" && props.onLayout);
  fireEvent(ground, "layout", { nativeEvent: { layout: SIZE } });
  await waitFor(() => expect(nativeViews("MapView").length).toBe(1));
  sendToMap("onMapReady");
}

export function findPin(code) {
  return screen.findByLabelText(new RegExp(`^${code},`));
}

/** A marker's press bubbles on to the map. */
export async function pressPin(code) {
  const { props } = await findPin(code);
  const nativeEvent = { action: "marker-press", coordinate: props.coordinate };
  act(() => props.onPress({ nativeEvent }));
  sendToMap("onPress", nativeEvent);
}

export async function longPressPin(code) {
  sendToMap("onLongPress", { coordinate: (await findPin(code)).props.coordinate });
}

/** Where Google draws a place, while its camera is still the first. */
export function pointOf({ lat, lng }) {
  const { center, zoom } = nativeViews("MapView")[0].props.initialCamera;
  const scale = 256 * 2 ** zoom;
  return {
    x: SIZE.width / 2 + (lngToWorldX(lng) - lngToWorldX(center.longitude)) * scale,
    y: SIZE.height / 2 + (latToWorldY(lat) - latToWorldY(center.latitude)) * scale,
  };
}

export function drawLoop([first, ...rest]) {
  const touch = (handler, [locationX, locationY]) => {
    const [layer] = screen.root.findAll(({ props }) => props.onResponderMove && !props.onClick);
    act(() => layer.props[handler]({ nativeEvent: { locationX, locationY } }));
  };
  touch("onResponderGrant", first);
  for (const point of rest) touch("onResponderMove", point);
  touch("onResponderRelease", rest.at(-1));
}

/** The cameras that the map was sent by `animateCamera` or `setCamera`. */
export function camerasSent(command) {
  return device.commands.flatMap(([name, , [json]]) => (name === command ? JSON.parse(json) : []));
}

export function redrawnMarkers() {
  return device.commands.flatMap(([name, props]) => (name === "redraw" ? props.identifier : []));
}
