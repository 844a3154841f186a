import { act, screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";

import { press } from "./support/app.ts";
import { launchOnFakeServer } from "./support/fake-server.ts";
import { loadMap, longPressPin, pressPin } from "./support/map.ts";

const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});

/** Which of the texts are on screen at first, and after each press of Back. */
async function shownWhileBacking(texts) {
  const shown = () => texts.filter((text) => screen.queryAllByText(text, { hidden: true }).length);
  const steps = [shown()];
  while (steps.length <= texts.length) {
    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
    steps.push(shown());
  }
  return steps;
}

test("Back closes a sheet, then the peek card, then the selection, then the app", async () => {
  launchOnFakeServer();
  await loadMap();
  await longPressPin("V-0041");
  await pressPin("V-0042");
  await press("Actions");
  await screen.findByText("Hardware");

  expect(await shownWhileBacking(["Hardware", "V-0042", "1 selected"])).toEqual([
    ["Hardware", "V-0042", "1 selected"],
    ["V-0042", "1 selected"],
    ["1 selected"],
    [],
  ]);
  expect(exitApp).not.toHaveBeenCalled();
  DeviceEventEmitter.emit("hardwareBackPress");
  expect(exitApp).toHaveBeenCalled();
});

test("Back closes a sheet before the selection that was begun in it", async () => {
  const { vehicles } = launchOnFakeServer();
  for (const vehicle of vehicles) vehicle.lat = vehicles[0].lat;
  await loadMap();
  await pressPin("Cluster of 3 vehicles");
  await press(/V-0041/, "checkbox");

  expect(await shownWhileBacking(["V-0043", "1 selected"])).toEqual([
    ["V-0043", "1 selected"],
    ["1 selected"],
    [],
  ]);
});
