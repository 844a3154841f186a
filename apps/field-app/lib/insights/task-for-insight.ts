import type { Insight, InsightKind } from "@kerbhound/domain/insight";
import type { TaskType } from "@kerbhound/domain/task";

import type { TaskDraft } from "../tasks/open-task";

const REMEDIES: Record<InsightKind, TaskType> = {
  demand_gap: "rebalance",
  low_battery_cluster: "collect",
  idle_too_long: "rebalance",
  damage_suspected: "inspect",
  misparked: "rebalance",
};
const URGENT_SCORE = 0.7;

export function taskForInsight({
  id,
  kind,
  vehicleIds,
  score,
  title,
  message,
}: Insight): TaskDraft {
  return {
    type: REMEDIES[kind],
    vehicleIds,
    priority: score >= URGENT_SCORE ? "high" : "normal",
    notes: `${title}. ${message}`,
    insightId: id,
  };
}
