import { SECOND_MS } from "@kerbhound/domain/durations";
import type {
  InsightPush,
  PushChannel,
  PushHandler,
} from "@kerbhound/field-app/lib/services/push-channel";
import type { KeyValueStore, StopListening } from "@kerbhound/field-app/lib/services/services";
import { readSaved, save } from "@kerbhound/field-app/lib/storage/saved-json";
import { randomUUID } from "expo-crypto";
import { z } from "zod";

import { askDevStack } from "./dev-info";

const CHECK_EVERY_MS = 3 * SECOND_MS;
const DEVICE_KEY = "dev/push";

/** Saved, so that a reload keeps its token and is not given the same pushes again. */
const deviceSchema = z.object({ token: z.string(), lastId: z.number() });
type Device = z.infer<typeof deviceSchema>;

interface Options {
  storage: KeyValueStore;
  /** The dev stack's. A browser is on it already. */
  origin?: string;
  /** Acts as a phone whose user has refused notifications. */
  refused?: boolean;
}

/** Stands in for a vendor's channel, by fetching what the server posted to the dev relay. */
export class LocalPushChannel implements PushChannel {
  private readonly receivers = new Set<PushHandler>();
  private readonly openers = new Set<PushHandler>();
  private launchTap: InsightPush | null = null;
  private token: Promise<string> | undefined;

  constructor(private readonly options: Options) {}

  async register(): Promise<string | null> {
    return this.options.refused ? null : (this.token ??= this.connect());
  }

  onReceive(handler: PushHandler): StopListening {
    this.receivers.add(handler);
    return () => void this.receivers.delete(handler);
  }

  onOpen(handler: PushHandler): StopListening {
    this.openers.add(handler);
    if (this.launchTap) this.tap(this.launchTap);
    return () => void this.openers.delete(handler);
  }

  /** Delivers a push, the relay's or a scripted one. */
  emit(push: InsightPush): void {
    if (!this.options.refused) this.receivers.forEach((receive) => receive(push));
  }

  tap(push: InsightPush): void {
    this.launchTap = this.openers.size === 0 ? push : null;
    this.openers.forEach((open) => open(push));
  }

  private async connect(): Promise<string> {
    const { storage } = this.options;
    const saved = await readSaved(storage, DEVICE_KEY, deviceSchema);
    const device = saved ?? { token: randomUUID(), lastId: 0 };
    save(storage, DEVICE_KEY, device);
    void this.keepFetching(device);
    return device.token;
  }

  private async keepFetching({ token, lastId }: Device): Promise<void> {
    const { items } = await askDevStack<{ items: (InsightPush & { id: number })[] }>(
      `pushes?token=${token}&after=${lastId}`,
      this.options.origin,
    ).catch(() => ({ items: [] }));
    const device = { token, lastId: items.at(-1)?.id ?? lastId };
    if (items.length > 0) save(this.options.storage, DEVICE_KEY, device);
    for (const { id, ...push } of items) this.emit(push);
    setTimeout(() => void this.keepFetching(device), CHECK_EVERY_MS);
  }
}
