import { invitationSchema, isMobileNumber, MESSAGE_LANGUAGES, newCompanySchema } from "@voltdocket/domain/accounts";
import { parse, Problem } from "@voltdocket/domain/problem";
import { Command, Option } from "commander";
import { createCompany, listUsersByLogin } from "../../accounts/users.js";
import { listLicences } from "../../licence/store.js";
import { readSenderSettings } from "../../settings.js";
import { inviteMember, sendNewCode } from "../../team/store.js";
import { COMPANY_ARGUMENT, findCompany } from "../companyArgument.js";
import { withDatabase } from "../withDatabase.js";

const withOfficeUserOptions = (command) =>
  command
    .requiredOption("--login <login>", "the office user's email address or mobile number")
    .requiredOption("--display-name <name>", "the office user's name")
    .addOption(new Option("--language <language>", "of the invitation").choices(MESSAGE_LANGUAGES).default("en"));

function readInvitation(options) {
  const invitation = parse(invitationSchema, { ...options, role: "office" });
  if (isMobileNumber(invitation.login) && !readSenderSettings(process.env).smsGatewayUrl) {
    throw new Problem("noTextMessages", {}, "login");
  }
  return invitation;
}

const reportQueued = ({ login }) => console.log(`A running server now sends a code to ${login}.`);

/** Unlike an office, the operator is told when another company has the login. */
async function inviteOfficeUser(tx, companyId, invitation) {
  const users = await listUsersByLogin(tx, invitation.login);
  const member = users.find((user) => user.companyId === companyId);
  if (member) return sendNewCode(tx, companyId, member.id);
  if (users.length > 0) throw new Problem("loginTaken", {}, "login");
  return inviteMember(tx, companyId, invitation);
}

async function create(name, options) {
  const details = parse(newCompanySchema, { name });
  const invitation = readInvitation(options);
  const company = await withDatabase((db) =>
    db.transaction(async (tx) => {
      const created = await createCompany(tx, details);
      await inviteOfficeUser(tx, created.id, invitation);
      return created;
    }),
  );
  console.log(`Created ${company.name} with the id ${company.id}.`);
  reportQueued(invitation);
}

async function invite(idOrName, options) {
  const invitation = readInvitation(options);
  await withDatabase((db) =>
    db.transaction(async (tx) => {
      const { id } = await findCompany(tx, idOrName);
      await inviteOfficeUser(tx, id, invitation);
    }),
  );
  reportQueued(invitation);
}

async function list() {
  const companies = await withDatabase(listLicences);
  if (companies.length === 0) console.log('There are no companies yet. Add one with "company create".');
  for (const { id, name, state, trialEndsAt } of companies) {
    const licence = state === "trial" ? `trial until ${trialEndsAt.slice(0, 10)}` : state;
    console.log(`${id}  ${licence.padEnd(22)}  ${name}`);
  }
}

const company = new Command("company").description("create and list companies");

withOfficeUserOptions(company.command("create"))
  .description("create a company and invite its first office user")
  .argument("<name>", "the company's name")
  .action(create);

withOfficeUserOptions(company.command("invite"))
  .description("invite another office user, or send a known one a new code")
  .argument(...COMPANY_ARGUMENT)
  .action(invite);

company.command("list").description("show each company's id, licence and name").action(list);

export default company;
