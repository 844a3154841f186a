import { readdirSync } from "node:fs";
import path from "node:path";

import { screen, waitFor } from "@testing-library/react-native";

import { launch, press, TOKEN_KEY, type } from "./support/app.ts";
import { device } from "./support/device.ts";
import { drawLoop, findPin, loadMap, pointOf } from "./support/map.ts";

let depot;
beforeAll(async () => void (depot = await globalThis.outside.startDepot()));
beforeEach(() => void (device.localServer = depot.stack.serverUrl));
afterAll(() => depot?.stop());

test("a mailed code signs in, and only the keychain holds the token until sign-out", async () => {
  launch();
  await type("E-mail address", depot.fleet.operator.email);
  await press("Send code");
  await screen.findByText("Check your e-mail");
  await type("Code", depot.stack.inbox.mails.at(-1).code);
  await loadMap();
  expect(await findPin("V-0002")).toHaveTextContent(/12%/);

  const token = device.keychain.get(TOKEN_KEY);
  expect(token).toMatch(/^khs/);
  await waitFor(() => expect(device.database.has("cache/fleet")).toBe(true));
  expect([...device.database.values()].join()).not.toContain(token);

  await press("Settings");
  await press("Sign out");
  await press("Sign out");
  await screen.findByText("Sign in to Kerbhound");
  await waitFor(() => expect([...device.database.keys()].join()).not.toContain("cache/"));
  await waitFor(() => expect(device.keychain.size).toBe(0));
});

test("a lasso takes the pins inside it, and their job reaches the server", async () => {
  const { fleet, vehicles } = depot;
  launch(fleet.operator.token);
  await loadMap();
  await press("Lasso", "switch");
  const [west, east] = vehicles.map(pointOf);
  drawLoop([
    [west.x - 10, west.y - 10],
    [east.x + 10, east.y - 10],
    [east.x + 10, east.y + 10],
    [west.x - 10, west.y + 10],
  ]);
  await screen.findByText("2 selected");

  await press("Actions");
  await press("Mode", "tab");
  await press(/^Collect/, "radio");
  await press("Set 2 to collect");
  const modes = () => Promise.all(vehicles.map(async (one) => (await fleet.read(one)).mode));
  await waitFor(async () => expect(await modes()).toEqual(["collect", "collect", "live"]));
});

test("an app that is ended behind the camera comes back with the notes and the photo", async () => {
  const open = () => launch(depot.fleet.supervisor.token, `/tasks/${depot.task.id}/complete`);
  open();
  await type("Notes (optional)", "Stem is cracked");
  await press(/Take photo/);
  await waitFor(() => expect(device.pendingPhoto).not.toBeNull());
  screen.unmount();

  open();
  expect(await screen.findByLabelText("Notes (optional)")).toHaveDisplayValue("Stem is cracked");
  const photo = screen.getByLabelText("Photo of the finished work");
  expect(photo.props.source.uri).toContain(btoa(device.pendingPhoto.uri));
});

/** For each route, a link to it and a text that shows once it has loaded. */
const VISITS = {
  "(tabs)/index": () => ["/", /Low battery 1/],
  "(tabs)/insights": () => ["/insights", depot.insight.title],
  "(tabs)/spots": () => ["/spots", depot.spot.name],
  "(tabs)/tasks": () => ["/tasks", depot.task.title],
  "(tabs)/vehicles": () => ["/vehicles", "V-0003"],
  "+not-found": () => ["/no/such/screen", "Nothing at this link"],
  "insights/[id]": () => [`/insights/${depot.insight.id}`, depot.insight.title],
  "jobs/[id]": () => [`/jobs/${depot.job.id}`, "V-0001"],
  "jobs/index": () => ["/jobs", "Tag V-0001"],
  scan: () => ["/scan", "Scan a vehicle"],
  settings: () => ["/settings", "Test fleet"],
  "spots/[id]/edit": () => [`/spots/${depot.spot.id}/edit`, "Capacity"],
  "spots/[id]/index": () => [`/spots/${depot.spot.id}`, depot.spot.name],
  "spots/new": () => ["/spots/new", "Capacity"],
  "tasks/[id]/complete": () => [`/tasks/${depot.task.id}/complete`, "Mark as done"],
  "tasks/[id]/edit": () => [`/tasks/${depot.task.id}/edit`, "V-0001"],
  "tasks/[id]/index": () => [`/tasks/${depot.task.id}`, "V-0001"],
  "tasks/new": () => ["/tasks/new", "Create task"],
  "vehicles/[id]": () => [`/vehicles/${depot.vehicles[0].id}`, "4.12.1"],
};

const routes = readdirSync(path.join(__dirname, "../../apps/field-app/app"), { recursive: true })
  .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
  .map((file) => file.replace(".tsx", "").replaceAll(path.sep, "/"));

test.each(routes)("a link opens %s", async (route) => {
  expect(Object.keys(VISITS)).toContain(route);
  const [link, text] = VISITS[route]();
  launch(depot.fleet.supervisor.token, link);
  expect(await screen.findAllByText(text)).not.toEqual([]);
});
