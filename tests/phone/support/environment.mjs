import { TestEnvironment } from "jest-environment-node";
import { tsImport } from "tsx/esm/api";

/** The server and its callers stay outside the sandbox, where Node's own `fetch` is still in place. */
export default class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ["require", "react-native"];
  timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...values) => {
      this.timers.push(setTimeout(...values));
      return this.timers.at(-1);
    };
    this.global.outside = {
      fetch,
      startDepot: async () => (await tsImport("./depot.ts", import.meta.url)).startDepot(),
    };
  }

  /** react-query's five-minute sweeps would keep Jest from exiting. */
  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
}
