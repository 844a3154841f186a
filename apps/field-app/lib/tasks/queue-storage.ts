import { z } from "zod";

import type { KeyValueStore } from "../services/services";
import { readSaved } from "../storage/saved-json";

// Phones hold entries of this format across releases, so it must stay readable. That is why it
// borrows no schema from the API. docs/tasks.md describes it.
const entrySchema = z.object({
  format: z.literal(1),
  /** Also its Idempotency-Key. */
  id: z.string(),
  order: z.number(),
  move: z.enum(["start", "complete"]),
  taskId: z.string(),
  title: z.string(),
  vehicleIds: z.array(z.string()),
  notes: z.string(),
  hasPhoto: z.boolean(),
  /** Why it was turned down. It is then kept, and never sent again. */
  refusal: z.string().nullable(),
});
export type QueueEntry = z.infer<typeof entrySchema>;

export interface QueueContents {
  entries: readonly QueueEntry[];
  damagedIds: readonly string[];
}

/** One operator's queue on the phone. Each entry has its own key, so damage to one spares the rest. */
export class QueueStorage {
  private readonly entryPrefix: string;
  private readonly photoPrefix: string;

  constructor(
    private readonly storage: KeyValueStore,
    operatorId: string,
  ) {
    this.entryPrefix = `task-queue/${operatorId}/entries/`;
    this.photoPrefix = `task-queue/${operatorId}/photos/`;
  }

  async readAll(): Promise<QueueContents> {
    const keys = (await this.storage.keys()).filter((key) => key.startsWith(this.entryPrefix));
    const read = await Promise.all(keys.map((key) => readSaved(this.storage, key, entrySchema)));
    return {
      entries: read.flatMap((entry) => entry ?? []).sort((one, other) => one.order - other.order),
      damagedIds: keys
        .filter((_, at) => !read[at])
        .map((key) => key.slice(this.entryPrefix.length)),
    };
  }

  /** Null if it cannot be read. */
  readPhoto({ id }: QueueEntry): Promise<string | null> {
    return this.storage.read(this.photoPrefix + id).catch(() => null);
  }

  /** The photo goes first, so that no entry is ever stored without it. */
  async write(entry: QueueEntry, photo: string | null = null): Promise<void> {
    if (photo) await this.storage.write(this.photoPrefix + entry.id, photo);
    try {
      await this.storage.write(this.entryPrefix + entry.id, JSON.stringify(entry));
    } catch (error) {
      if (photo) await this.storage.remove([this.photoPrefix + entry.id]);
      throw error;
    }
  }

  remove(ids: readonly string[]): Promise<void> {
    return this.storage.remove(ids.flatMap((id) => [this.entryPrefix + id, this.photoPrefix + id]));
  }
}
