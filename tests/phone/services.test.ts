import { createPhoneServices } from "@kerbhound/field-app/lib/services/phone/phone-services";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { leaveAndReturn, press } from "./support/app.ts";
import { device } from "./support/device.ts";
import { launchOnFakeServer } from "./support/fake-server.ts";
import { loadMap, pressPin } from "./support/map.ts";

const HERE = { lat: 41.893, lng: -87.635 };

test("a refused camera leads to the system's settings, and scans once it is allowed", async () => {
  device.allows.camera = false;
  launchOnFakeServer({ path: "/scan" });
  await press("Allow the camera");
  expect(Linking.openSettings).toHaveBeenCalled();

  device.allows.camera = true;
  await leaveAndReturn();
  const camera = await waitFor(() =>
    screen.root.find(({ type, props }) => typeof type === "string" && props.onBarcodeScanned),
  );
  await waitFor(() => expect(device.database.has("cache/fleet")).toBe(true));
  act(() => camera.props.onBarcodeScanned({ nativeEvent: { type: "qr", data: "V-0042" } }));
  await screen.findByRole("heading", { name: "V-0042" });
});

test("with location allowed, the map shows the user and Navigate opens the map app", async () => {
  device.position = HERE;
  launchOnFakeServer();
  await loadMap();
  const dot = await screen.findByLabelText("Your position");
  expect(dot.props.coordinate).toEqual({ latitude: HERE.lat, longitude: HERE.lng });
  await pressPin("V-0042");
  await press(/^Navigate/);
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "https://maps.apple.com/?daddr=41.893000,-87.634000",
      android: "geo:41.893000,-87.634000?q=41.893000,-87.634000",
    }),
  );
});

test("with location refused, the fleet shows without Navigate, and nothing asks again", async () => {
  device.allows.location = false;
  launchOnFakeServer();
  await loadMap();
  await leaveAndReturn();
  await pressPin("V-0042");
  await screen.findByText("V-0042");
  expect(screen.queryByRole("button", { name: /^Navigate/ })).toBeNull();
  expect(device.prompts).toEqual(["location"]);
});

test("a user who leaves location turned off is asked once, though each prompt hides the app", async () => {
  launchOnFakeServer();
  await waitFor(() => expect(device.prompts).toContain("turn on location"));
  await leaveAndReturn();
  expect(device.prompts).toEqual(["location", "turn on location"]);
});

test("a fleet's time zone that the phone does not know breaks no screen", async () => {
  const { me } = launchOnFakeServer({ path: "/tasks/new" });
  me.fleet = { ...me.fleet, timezone: "America/Unlisted" };
  await press(/1 h/);
  expect(await screen.findByText(/^To(day|morrow) \d\d:\d\d/)).toBeVisible();
});

test("storage carries calls out in the order they were made", async () => {
  const { storage } = createPhoneServices();
  const [, read] = await Promise.all([
    storage.write("note", "first"),
    storage.read("note"),
    storage.remove(["note"]),
  ]);
  expect([read, device.database.has("note")]).toEqual(["first", false]);
});
