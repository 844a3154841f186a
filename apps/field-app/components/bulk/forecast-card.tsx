import type { JobWork } from "@kerbhound/domain/bulk-job";
import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { ReactNode } from "react";

import { forecastJob } from "../../lib/jobs/job-forecast";
import { RowCard } from "../ui/card";
import { FactRow } from "../ui/fact-row";

export function ForecastCard({
  work,
  vehicles,
}: {
  work: JobWork;
  vehicles: readonly LiveVehicle[];
}): ReactNode {
  return (
    <RowCard>
      {forecastJob(work, vehicles).map(({ label, icon, tone, count }) => (
        <FactRow key={label} icon={icon} label={label} value={String(count)} ink={tone} figure />
      ))}
    </RowCard>
  );
}
