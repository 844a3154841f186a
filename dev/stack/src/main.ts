import { StackLifetime } from "./start/lifetime.ts";
import { readDevOptions } from "./start/options.ts";
import { runStack } from "./start/run-stack.ts";

const lifetime = new StackLifetime();
await runStack(readDevOptions(), lifetime).catch((error: Error) => lifetime.fail(error.message));
