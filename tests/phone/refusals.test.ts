import { fixedVehicles } from "@kerbhound/dev-stand-ins/fixed-records";
import { screen } from "@testing-library/react-native";

import { press, type } from "./support/app.ts";
import { device } from "./support/device.ts";
import { launchOnFakeServer } from "./support/fake-server.ts";

const path = `/vehicles/${fixedVehicles()[1].id}`;
const SAVED = "V-0042 is now in collect mode";

async function saveMode(mishap) {
  const server = launchOnFakeServer({ path });
  server.spoil(`PATCH ${path}`, mishap);
  await screen.findByText("4.12.1");
  await press("Mode");
  await press(/^Collect/, "radio");
  await press("Save");
  return () => server.calls.filter(({ url }) => url === path);
}

test("a 403 at sign-in says that the account is unknown", async () => {
  launchOnFakeServer({ token: null }).spoil("POST /auth/code", { status: 403 });
  await type("E-mail address", "stranger@example.com");
  await press("Send code");
  expect(await screen.findByText("Not an operator of any fleet")).toBeVisible();
});

test("a 401 empties the keychain and returns to Sign-in", async () => {
  await saveMode({ status: 401 });
  await screen.findByText("Your session has ended. Sign in again.");
  expect(device.keychain.size).toBe(0);
});

test("a 409 reloads the vehicle, and keeps the choice for another try", async () => {
  const calls = await saveMode({ status: 409 });
  await screen.findByText(/Someone else just changed this vehicle/);
  expect(calls().at(-1).method).toBe("get");
  await press("Save");
  await screen.findByText(SAVED);
});

test("a late answer is waited for, and its call is not sent again", async () => {
  const calls = await saveMode({ delayMs: 300 });
  expect(screen.queryByText(SAVED)).toBeNull();
  await screen.findByText(SAVED);
  expect(calls().filter(({ method }) => method === "patch")).toHaveLength(1);
});
