import { fixedVehicles } from "@kerbhound/dev-stand-ins/fixed-records";
import { screen, waitFor } from "@testing-library/react-native";

import { press, setDarkMode } from "./support/app.ts";
import { device } from "./support/device.ts";
import { launchOnFakeServer } from "./support/fake-server.ts";
import * as map from "./support/map.ts";

const ids = fixedVehicles().map(({ id }) => id);

beforeEach(async () => {
  launchOnFakeServer();
  await map.loadMap();
  await waitFor(() => expect(map.redrawnMarkers()).toEqual(ids));
  device.commands.length = 0;
});

test("a pin's press opens its card, and a press on the ground closes it", async () => {
  await map.pressPin("V-0042");
  await screen.findByText("V-0042");
  map.sendToMap("onPress", { action: "press", coordinate: { latitude: 41.9, longitude: -87.6 } });
  expect(screen.queryByText("V-0042")).toBeNull();
});

test("a long press selects the pin under it, and no other is drawn again", async () => {
  await map.longPressPin("V-0042");
  await screen.findByLabelText(/^V-0042,.*selected$/);
  await waitFor(() => expect(map.redrawnMarkers()).toEqual([ids[1]]));
});

test("every pin is drawn again when the phone turns dark", async () => {
  setDarkMode();
  await waitFor(() => expect(map.redrawnMarkers()).toEqual(ids));
});

test("a lasso follows the region that the map last reported", async () => {
  // 400 by 800 points at zoom 19, with V-0043 in the middle.
  const span = { latitudeDelta: 0.0015974, longitudeDelta: 0.0010729 };
  const region = { latitude: 41.894, longitude: -87.634, ...span };
  map.sendToMap("onRegionChangeComplete", { region });
  await press("Lasso", "switch");
  await screen.findByText("Select all 1 in view");
  map.drawLoop([
    [190, 390],
    [210, 390],
    [200, 410],
  ]);
  await screen.findByLabelText(/^V-0043,.*selected$/);
});

test("a move that a reload of the native map cuts short is made again, and a finished one is not", async () => {
  await press("Show all vehicles");
  const flights = map.camerasSent("animateCamera");
  expect(flights).toHaveLength(1);
  map.sendToMap("onMapReady");
  expect(map.camerasSent("setCamera")).toEqual(flights);

  const region = { ...flights[0].center, latitudeDelta: 0.006, longitudeDelta: 0.004 };
  map.sendToMap("onRegionChangeComplete", { region });
  map.sendToMap("onMapReady");
  expect(map.camerasSent("setCamera")).toHaveLength(1);
});
