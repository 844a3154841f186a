import type { TaskFields } from "@kerbhound/domain/task";
import { useState, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";

import { serverNow, useTicking } from "../../lib/backend/server-clock";
import { useMomentFormat } from "../../lib/format/use-formats";
import { useMe } from "../../lib/session/use-me";
import { hoursFrom, QUICK_DUE_TIMES } from "../../lib/tasks/due-times";
import { RowCard } from "../ui/card";
import { Chip } from "../ui/chip";
import { FactRow } from "../ui/fact-row";
import { Row } from "../ui/layout";
import { Labelled } from "../ui/text-field";
import { DueSheet } from "./due-sheet";

export function DueField({ control }: { control: Control<TaskFields> }): ReactNode {
  const { value, onChange } = useController({ control, name: "dueAt" }).field;
  const { timezone } = useMe().fleet;
  const moment = useMomentFormat();
  const [pickingFromMs, setPickingFromMs] = useState<number>();
  const dueMs = value ? Date.parse(value) : null;
  const passed = useTicking((nowMs) => dueMs !== null && dueMs < nowMs);

  function setDue(atMs: number | null): void {
    onChange(atMs === null ? null : new Date(atMs).toISOString());
    setPickingFromMs(undefined);
  }

  return (
    <Labelled label="Due">
      <RowCard>
        <FactRow
          icon="calendar-outline"
          label={value ? moment(value) : "No due time"}
          note={passed ? "This time has passed" : undefined}
          onPress={() => setPickingFromMs(dueMs ?? hoursFrom(serverNow(), 1))}
        />
      </RowCard>
      <Row wrap gap={6}>
        {QUICK_DUE_TIMES.map(({ label, after }) => (
          <Chip key={label} label={label} onPress={() => setDue(after(serverNow(), timezone))} />
        ))}
      </Row>
      {pickingFromMs !== undefined && (
        <DueSheet
          fromMs={pickingFromMs}
          onPick={setDue}
          onClose={() => setPickingFromMs(undefined)}
        />
      )}
    </Labelled>
  );
}
