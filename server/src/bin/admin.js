import { Command } from "commander";
import catalogue from "./commands/catalogue.js";
import company from "./commands/company.js";
import licence from "./commands/licence.js";
import restored from "./commands/restored.js";
import { explainFailure } from "./explainFailure.js";

const program = new Command("admin").description("Operator commands for a Voltdocket server");
program.addCommand(catalogue);
program.addCommand(company);
program.addCommand(licence);
program.addCommand(restored);

await program.parseAsync().catch(explainFailure);
