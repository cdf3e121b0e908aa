import { Command } from "commander";
import { setLicenceState } from "../../licence/store.js";
import { COMPANY_ARGUMENT, findCompany } from "../companyArgument.js";
import { withDatabase } from "../withDatabase.js";

const changeTo = (state) => (idOrName) =>
  withDatabase(async (db) => {
    const { id, name } = await findCompany(db, idOrName);
    await setLicenceState(db, id, state);
    console.log(`${name} is now ${state}.`);
  });

const licence = new Command("licence").description("grant and end licences");

licence
  .command("grant")
  .description("license a company")
  .argument(...COMPANY_ARGUMENT)
  .action(changeTo("licensed"));

licence
  .command("end")
  .description("end a company's licence or trial; its data stays")
  .argument(...COMPANY_ARGUMENT)
  .action(changeTo("unlicensed"));

export default licence;
