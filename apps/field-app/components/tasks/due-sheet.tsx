import { TZDate } from "@date-fns/tz";
import { useState, type ReactNode } from "react";

import { serverNow } from "../../lib/backend/server-clock";
import { cityOfZone, formatMoment } from "../../lib/format/times";
import { useMe } from "../../lib/session/use-me";
import { atTime } from "../../lib/tasks/due-times";
import { Button } from "../ui/button";
import { Segments } from "../ui/segments";
import { Sheet } from "../ui/sheet";
import { DayGrid, TimeGrid } from "./moment-grids";

const PARTS = [
  { value: "date", label: "Date" },
  { value: "time", label: "Time" },
] as const;

interface Props {
  fromMs: number;
  onPick: (atMs: number | null) => void;
  onClose: () => void;
}

/** Picks on the fleet's clock, whichever zone the phone is set to. */
export function DueSheet({ fromMs, onPick, onClose }: Props): ReactNode {
  const { timezone } = useMe().fleet;
  const [today] = useState(() => new TZDate(serverNow(), timezone));
  const [moment, setMoment] = useState(() => new TZDate(fromMs, timezone));
  const [part, setPart] = useState<"date" | "time">("date");

  return (
    <Sheet
      title="Due time"
      subtitle={`${formatMoment(moment.getTime(), today.getTime(), timezone)}, ${cityOfZone(timezone)} time`}
      pinned={<Segments options={PARTS} value={part} onChange={setPart} />}
      onClose={onClose}
      footer={
        <>
          <Button label="Clear" large onPress={() => onPick(null)} />
          <Button
            label="Set due time"
            kind="primary"
            large
            grow
            onPress={() => onPick(moment.getTime())}
          />
        </>
      }
    >
      {part === "date" ? (
        <DayGrid
          chosen={moment}
          today={today}
          onChoose={(day) => setMoment(atTime(day, moment.getHours(), moment.getMinutes()))}
        />
      ) : (
        <TimeGrid chosen={moment} onChoose={setMoment} />
      )}
    </Sheet>
  );
}
