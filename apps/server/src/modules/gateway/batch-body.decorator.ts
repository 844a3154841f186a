import { batchSchema, GatewayBatch, type ItemRules } from "@kerbhound/domain/gateway-batch";
import { Body } from "@nestjs/common";

/** The request's array as a `GatewayBatch`, each item checked by itself. */
export function BatchBody<Item>(rules: ItemRules<Item>): ParameterDecorator {
  return Body({ schema: batchSchema(rules).transform((body) => new GatewayBatch(rules, body)) });
}
