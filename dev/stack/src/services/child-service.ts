import { createInterface } from "node:readline";
import { setTimeout as sleep } from "node:timers/promises";

import { execa } from "execa";

const LINES_KEPT = 40;

export interface ChildOptions {
  /** Added to this process's environment; `undefined` removes a variable. */
  env?: Record<string, string | undefined>;
  onLine?: (line: string) => void;
  /** Stops the process, also while it is starting. */
  signal?: AbortSignal;
}

interface Launch extends ChildOptions {
  name: string;
  nodeArguments: string[];
  cwd?: string;
  /** Answers 200 once the service is ready. */
  readyUrl: string;
}

export interface ChildService {
  pid: number | undefined;
  /** Resolves when the process ends, for any reason, to a message with its last output. */
  ended: Promise<string>;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

async function answers(url: string): Promise<boolean> {
  try {
    const response = await fetch(url);
    await response.arrayBuffer();
    return response.ok;
  } catch {
    return false;
  }
}

/** Runs a Node program that serves HTTP. It ends with this process at the latest. */
export async function startChildService(launch: Launch): Promise<ChildService> {
  const child = execa(process.execPath, launch.nodeArguments, {
    cwd: launch.cwd ?? process.cwd(),
    env: launch.env ?? {},
    ...(launch.signal && { cancelSignal: launch.signal }),
    stdin: "ignore",
    all: true,
    buffer: false,
    reject: false,
  });
  const lastLines: string[] = [];
  createInterface(child.all).on("line", (line) => {
    if (lastLines.push(line) > LINES_KEPT) lastLines.shift();
    launch.onLine?.(line);
  });
  const ended = child.then(({ exitCode, signal }) =>
    [`${launch.name} stopped (${signal ?? `exit code ${exitCode}`}).`, ...lastLines].join("\n"),
  );

  while (!(await answers(launch.readyUrl))) {
    const lastWords = await Promise.race([ended, sleep(50)]);
    if (lastWords) throw new Error(lastWords);
  }
  return {
    pid: child.pid,
    ended,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      await ended;
    },
  };
}
