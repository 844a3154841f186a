import { Command } from "commander";

import { addAnalyseCommand } from "./admin/analyse.commands.ts";
import { addFleetCommands } from "./admin/fleet.commands.ts";
import { addKeyCommands } from "./admin/key.commands.ts";
import { addMailCommands } from "./admin/mail.commands.ts";
import { addOperatorCommands } from "./admin/operator.commands.ts";
import { addVehicleCommands } from "./admin/vehicle.commands.ts";
import { explainError } from "./common/errors/explain-error.ts";

const program = new Command("npm run admin --")
  .description("Sets up and looks after the fleets in the database that DATABASE_URL names.")
  .option("--json", "print the result as one JSON value")
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError("Add --help to see how this command is used.");

addFleetCommands(program);
addOperatorCommands(program);
addKeyCommands(program);
addVehicleCommands(program);
addAnalyseCommand(program);
addMailCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explainError(error));
  process.exitCode = 1;
}
