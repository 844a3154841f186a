import type { INestApplicationContext } from "@nestjs/common";
import type { Command } from "commander";

import { AnalysisModule } from "../modules/analysis/analysis.module.ts";
import { AnalysisService } from "../modules/analysis/analysis.service.ts";
import { withServices } from "./admin-context.ts";
import { fleetOption } from "./admin-options.ts";
import type { AdminOutcome } from "./admin-output.ts";

async function analyse(
  services: INestApplicationContext,
  { fleet }: { fleet: string },
): Promise<AdminOutcome> {
  const summary = await services.get(AnalysisService).run(fleet);
  const { raised, updated, closed, open } = summary;
  const text = `Findings: ${raised} raised, ${updated} updated, ${closed} closed, ${open} open now.`;
  return { json: summary, text };
}

export function addAnalyseCommand(program: Command): void {
  program
    .command("analyse")
    .description("run the analysis engine for a fleet, once, now")
    .addOption(fleetOption())
    .action(withServices(analyse, [AnalysisModule]));
}
