import { MINUTE_MS } from "@kerbhound/domain/durations";
import { Injectable } from "@nestjs/common";
import { LRUCache } from "lru-cache";

import { FeedRepository } from "./feed.repository.ts";
import { FleetCopy } from "./fleet-copy.ts";

const FORGET_UNWATCHED_MS = 5 * MINUTE_MS;

@Injectable()
export class FeedService {
  private readonly copies = new LRUCache<string, FleetCopy>({
    ttl: FORGET_UNWATCHED_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    memoMethod: (fleetId) => new FleetCopy((stamp) => this.feed.changesAfter(fleetId, stamp)),
  });

  constructor(private readonly feed: FeedRepository) {}

  gzippedReply(fleetId: string, cursor: string | undefined): Promise<Buffer> {
    return this.copies.memo(fleetId).gzippedReply(cursor);
  }
}
