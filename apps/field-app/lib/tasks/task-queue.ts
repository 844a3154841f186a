import { taskSchema, type Task } from "@kerbhound/domain/task";
import { createStore } from "zustand";

import type { Call } from "../backend/backend";
import { CallFailure, isRefusal } from "../backend/call-failure";
import type { QueueContents, QueueEntry, QueueStorage } from "./queue-storage";

export interface QueueState extends QueueContents {
  /** What stopped the last attempt to send. */
  failure: Error | null;
}

export interface QueuedWork {
  move: QueueEntry["move"];
  task: Pick<Task, "id" | "title" | "vehicleIds">;
  notes?: string;
  photo?: string | null;
}

export interface Courier {
  /** Rejects without sending unless the queue's own operator is signed in. */
  send: (call: Call<Task>) => Promise<Task>;
  onDelivered: (task: Task) => void;
  onRefused: (entry: QueueEntry) => void;
}

/** Null if a later try may succeed. */
function refusalIn(error: unknown): string | null {
  // A proxy says this in its own words, which the app cannot read.
  if (error instanceof CallFailure && error.status === 413) return "The photo is too large to send";
  return isRefusal(error) && error.status !== 401 ? error.message : null;
}

/** Starts and completions, from the moment that they are stored until the server has them. */
export class TaskQueue {
  readonly store = createStore<QueueState>(() => ({ entries: [], damagedIds: [], failure: null }));
  private loading: Promise<void> | undefined;
  private sending = false;
  private lastAdd: Promise<unknown> = Promise.resolve();

  constructor(
    readonly storage: QueueStorage,
    private readonly newId: () => string,
  ) {}

  load(): Promise<void> {
    return (this.loading ??= this.storage.readAll().then(
      (contents) => this.store.setState(contents),
      () => {
        this.loading = undefined;
        throw new Error("The work saved on this phone could not be read.");
      },
    ));
  }

  /** Resolves once the work is stored. */
  add(work: QueuedWork): Promise<void> {
    const adding = this.lastAdd.then(() => this.append(work));
    this.lastAdd = adding.catch(() => {});
    return adding;
  }

  /** The same move is not queued twice, but it does take the place of one that was refused. */
  private async append({ move, task, notes = "", photo = null }: QueuedWork): Promise<void> {
    await this.load();
    const { id: taskId, title, vehicleIds } = task;
    const { entries } = this.store.getState();
    const alike = entries.filter((old) => old.taskId === taskId && old.move === move);
    if (alike.some(({ refusal }) => refusal === null)) return;
    const entry: QueueEntry = {
      format: 1,
      id: this.newId(),
      order: (entries.at(-1)?.order ?? 0) + 1,
      move,
      taskId,
      title,
      vehicleIds,
      notes,
      hasPhoto: photo !== null,
      refusal: null,
    };
    await this.storage.write(entry, photo);
    this.store.setState((now) => ({ entries: [...now.entries, entry] }));
    // The new entry is safe whether or not this works.
    if (alike.length > 0) await this.discard(alike.map(({ id }) => id)).catch(() => {});
  }

  async discard(ids: readonly string[]): Promise<void> {
    await this.storage.remove(ids);
    this.store.setState(({ entries, damagedIds }) => ({
      entries: entries.filter(({ id }) => !ids.includes(id)),
      damagedIds: damagedIds.filter((id) => !ids.includes(id)),
    }));
  }

  /** Sends in order, and stops at the first entry that gets no verdict. */
  async sendAll(courier: Courier): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    try {
      await this.load();
      for (let entry = this.next(); entry; entry = this.next()) await this.send(entry, courier);
      this.store.setState({ failure: null });
    } catch (error) {
      this.store.setState({ failure: error as Error });
    } finally {
      this.sending = false;
    }
  }

  private next(): QueueEntry | undefined {
    return this.store.getState().entries.find(({ refusal }) => refusal === null);
  }

  private async send(entry: QueueEntry, courier: Courier): Promise<void> {
    const { id, move, taskId, notes, vehicleIds, hasPhoto } = entry;
    const photo = hasPhoto ? await this.storage.readPhoto(entry) : null;
    if (hasPhoto && !photo) return this.refuse(entry, "Its photo could not be read", courier);
    try {
      const task = await courier.send({
        method: "POST",
        path: `/tasks/${taskId}/${move}`,
        // The server takes a repeat for one only if it is the same, byte for byte.
        body: move === "complete" ? { notes, vehicleIds, photo } : undefined,
        idempotencyKey: id,
        reply: taskSchema,
      });
      courier.onDelivered(task);
    } catch (error) {
      const refusal = refusalIn(error);
      if (refusal === null) throw error;
      const wasSoAlready = isRefusal(error) && error.code === "task_started";
      if (!wasSoAlready) return this.refuse(entry, refusal, courier);
    }
    await this.discard([id]);
  }

  private async refuse(entry: QueueEntry, refusal: string, courier: Courier): Promise<void> {
    const refused = { ...entry, refusal };
    await this.storage.write(refused);
    this.store.setState(({ entries }) => ({
      entries: entries.map((other) => (other === entry ? refused : other)),
    }));
    courier.onRefused(refused);
  }
}
