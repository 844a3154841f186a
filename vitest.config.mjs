import { defineConfig } from "vitest/config";

export default defineConfig({
  ssr: { resolve: { conditions: ["source", "node"] } },
  test: {
    include: ["{apps,packages,dev}/*/tests/**/*.test.ts"],
    // These tests mostly wait on PostgreSQL and other processes, so two cores can run three.
    maxWorkers: 3,
    // Loading the server anew for each file would take longer than most files' tests.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
