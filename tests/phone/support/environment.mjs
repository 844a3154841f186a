import { TestEnvironment } from "jest-environment-node";
import { tsImport } from "tsx/esm/api";

/** The server and its callers stay outside the sandbox, where Node's own `fetch` is still in place. */
export default class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ["require", "react-native"];

  async setup() {
    await super.setup();
    this.global.outside = {
      fetch,
      startDepot: async () => (await tsImport("./depot.ts", import.meta.url)).startDepot(),
    };
  }
}
