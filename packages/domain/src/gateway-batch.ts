import { z } from "zod";

export const MAX_BATCH_ITEMS = 5000;

export interface ItemRules<Item> {
  schema: z.ZodType<Item>;
  /** Fields that an item can do without. A fault in one drops its whole group. */
  droppable: readonly (readonly string[])[];
}

export const batchReceiptSchema = z.object({
  accepted: z.int(),
  rejected: z.array(
    z.object({
      index: z.int(),
      field: z.string().optional(),
      reason: z.string(),
      /** True when only the field was dropped, and the rest of the item was taken. */
      kept: z.boolean(),
    }),
  ),
});
export type BatchReceipt = z.infer<typeof batchReceiptSchema>;

/** A request's body. Its items are described here, but checked one by one in `GatewayBatch`. */
export function batchSchema({ schema }: ItemRules<unknown>): z.ZodType<unknown[]> {
  return z
    .array(z.unknown(), "Send a JSON array")
    .max(MAX_BATCH_ITEMS, `Send at most ${MAX_BATCH_ITEMS} items at once`)
    .meta({ items: z.toJSONSchema(schema, { io: "input", target: "openapi-3.0" }) });
}

/** A gateway's batch, in which a bad item spoils no other, and a bad field not its item. */
export class GatewayBatch<Item> {
  /** The items taken so far, by their index in the request. */
  readonly items = new Map<number, Item>();
  private readonly faults: BatchReceipt["rejected"] = [];

  constructor(
    private readonly rules: ItemRules<Item>,
    body: readonly unknown[],
  ) {
    body.forEach((sent, index) => this.check(sent, index));
  }

  /** Turns an item down, also while `items` is being walked. */
  reject(index: number, field: string | undefined, reason: string): void {
    this.items.delete(index);
    this.faults.push({ index, ...(field && { field }), reason, kept: false });
  }

  /** Names a field that was left out of an item. */
  noteDropped(index: number, field: string, reason: string): void {
    this.faults.push({ index, field, reason, kept: true });
  }

  receipt(): BatchReceipt {
    const rejected = this.faults
      .filter(({ index, kept }) => !kept || this.items.has(index))
      .sort((left, right) => left.index - right.index);
    return { accepted: this.items.size, rejected };
  }

  private check(sent: unknown, index: number): void {
    const parsed = this.rules.schema.safeParse(sent);
    if (parsed.success) {
      this.items.set(index, parsed.data);
      return;
    }
    const blanks: Record<string, undefined> = {};
    const named = new Set<string>();
    for (const { path, message } of parsed.error.issues) {
      const field = path[0]?.toString();
      const group = field && this.rules.droppable.find((fields) => fields.includes(field));
      // A fault in an absent field means that this item needs it, so dropping cannot help.
      if (!group || (sent as Record<string, unknown>)[field] === undefined) {
        return this.reject(index, field, message);
      }
      if (!named.has(field)) this.noteDropped(index, field, message);
      named.add(field);
      for (const member of group) blanks[member] = undefined;
    }
    this.check({ ...(sent as object), ...blanks }, index);
  }
}
