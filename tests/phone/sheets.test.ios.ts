import { screen } from "@testing-library/react-native";

import { press } from "./support/app.ts";
import { launchOnFakeServer } from "./support/fake-server.ts";

test("both of Paper's views around a sheet keep to its width, and shrink above the keyboard", async () => {
  launchOnFakeServer();
  await press(/^State/);
  const outer = await screen.findByTestId("modal-surface-outer-layer");
  expect(outer).toHaveStyle({ width: 640, alignSelf: "center", flexShrink: 1 });
  expect(screen.getByTestId("modal-surface")).toHaveStyle({ maxHeight: "100%" });
});
