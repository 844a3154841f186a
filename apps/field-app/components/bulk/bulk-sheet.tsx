import { bulkActionSchema, type BulkAction, type JobWork } from "@kerbhound/domain/bulk-job";
import { maySendJob } from "@kerbhound/domain/job-rules";
import type { VehicleMode } from "@kerbhound/domain/vehicle";
import { useState, type ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { useLiveVehicles } from "../../lib/fleet/use-live-fleet";
import { countOf, firstFew } from "../../lib/format/quantities";
import { openJob } from "../../lib/jobs/open-job";
import { useSendJob } from "../../lib/jobs/use-jobs";
import { deselect, showSelectionSheet, useSelectedIds } from "../../lib/selection/selection-store";
import { useMe } from "../../lib/session/use-me";
import { EMPTY_TAG_DRAFT, readTagDraft } from "../../lib/vehicles/tag-draft";
import { ACTION_LOOKS } from "../../lib/vehicles/vehicle-labels";
import { SendButton } from "../jobs/send-button";
import { ReserveSelection } from "../spots/reserve-selection";
import { TagChanger } from "../tags/tag-changer";
import { TaskFromSelection } from "../tasks/task-from-selection";
import { Button } from "../ui/button";
import { Row } from "../ui/layout";
import { FailureNotice } from "../ui/notice";
import { OfflineBanner } from "../ui/offline-banner";
import { Segments } from "../ui/segments";
import { Sheet } from "../ui/sheet";
import { Tile, TileGrid } from "../ui/tile";
import { ModeTiles } from "../vehicles/mode-tiles";
import { ForecastCard } from "./forecast-card";

const TABS = [
  { value: "hardware", label: "Hardware" },
  { value: "tags", label: "Tags" },
  { value: "mode", label: "Mode" },
] as const;

const PROMPTS: Record<JobWork["kind"], string> = {
  hardware: "Choose an action",
  tags: "Choose a tag",
  mode: "Choose a mode",
};

interface Props {
  /** While the selection is reviewed it draws nothing, but keeps what was chosen and typed. */
  aside: boolean;
  onClose: () => void;
}

export function BulkSheet({ aside, onClose }: Props): ReactNode {
  const { role } = useMe().operator;
  const tabs = TABS.filter(({ value }) => maySendJob(role, value));
  const [kind, setKind] = useState(tabs[0]!.value);
  const [action, setAction] = useState<BulkAction>();
  const [tagDraft, setTagDraft] = useState(EMPTY_TAG_DRAFT);
  const [mode, setMode] = useState<VehicleMode>();
  const ids = useSelectedIds();
  const vehicles = useLiveVehicles(ids);
  const sending = useSendJob((job) => {
    // So that the next job cannot hit the last street. What was picked during a slow reply stays.
    deselect(job.vehicleIds);
    openJob(job);
  });
  const offline = useOffline();
  if (aside) return null;

  const { change } = readTagDraft(tagDraft);
  const works: Record<JobWork["kind"], JobWork | undefined> = {
    hardware: action && { kind: "hardware", payload: { action } },
    tags: change && { kind: "tags", payload: change },
    mode: mode && { kind: "mode", payload: { mode } },
  };
  const work = works[kind];
  const request = work && { work, vehicleIds: [...ids] };
  const send = (): void => request && sending.mutate(request);
  // Retry asks no second question, so it is only for the very request that the sheet shows.
  const mayRetry = !offline && JSON.stringify(request) === JSON.stringify(sending.variables);
  const count = countOf(ids.size, "vehicle");

  return (
    <Sheet
      tall
      title={count}
      subtitle={firstFew(
        vehicles.map(({ code }) => code),
        3,
      )}
      action={<Button label="Review" onPress={() => showSelectionSheet("review")} />}
      pinned={<Segments options={tabs} value={kind} onChange={setKind} />}
      onClose={onClose}
      notice={
        <>
          {work ? (
            <ForecastCard work={work} vehicles={vehicles} />
          ) : (
            <Row>
              <TaskFromSelection />
              <ReserveSelection />
            </Row>
          )}
          <FailureNotice error={sending.error} {...(mayRetry && { onRetry: send })} />
          <OfflineBanner message="Nothing can be sent." />
        </>
      }
      footer={
        <>
          <Button label="Cancel" large onPress={onClose} />
          {work ? (
            <SendButton work={work} subject={count} busy={sending.isPending} onSend={send} />
          ) : (
            <Button label={PROMPTS[kind]} kind="primary" large grow disabled onPress={send} />
          )}
        </>
      }
    >
      {kind === "hardware" && (
        <TileGrid>
          {bulkActionSchema.options.map((option) => (
            <Tile
              key={option}
              {...ACTION_LOOKS[option]}
              chosen={option === action}
              onPress={() => setAction(option)}
            />
          ))}
        </TileGrid>
      )}
      {kind === "tags" && (
        <TagChanger vehicles={vehicles} draft={tagDraft} onChange={setTagDraft} />
      )}
      {kind === "mode" && <ModeTiles chosen={mode} onChoose={setMode} />}
    </Sheet>
  );
}
