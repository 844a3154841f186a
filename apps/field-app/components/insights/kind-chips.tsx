import { insightKindSchema, type InsightKind, type InsightPage } from "@kerbhound/domain/insight";
import type { ReactNode } from "react";

import { KIND_WORDS } from "../../lib/insights/insight-labels";
import { Chip, ChipRow } from "../ui/chip";
import { Toolbar } from "../ui/screen";

interface Props {
  counts: InsightPage["counts"];
  /** Undefined for all kinds. */
  chosen: InsightKind | undefined;
  onChoose: (kind: InsightKind | undefined) => void;
}

export function KindChips({ counts, chosen, onChoose }: Props): ReactNode {
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
  if (total === 0 && !chosen) return null;
  return (
    <Toolbar edgeToEdge>
      <ChipRow>
        <Chip label="All" count={total} on={!chosen} onPress={() => onChoose(undefined)} />
        {insightKindSchema.options.map((kind) => (
          <Chip
            key={kind}
            label={KIND_WORDS[kind].chip}
            count={counts[kind]}
            on={kind === chosen}
            onPress={() => onChoose(kind === chosen ? undefined : kind)}
          />
        ))}
      </ChipRow>
    </Toolbar>
  );
}
