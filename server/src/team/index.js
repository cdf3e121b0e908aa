import { invitationSchema, memberSchema } from "@voltdocket/domain/accounts";
import { id } from "@voltdocket/domain/fields";
import { z } from "zod";
import { countAttempt } from "../accounts/attempts.js";
import { checkReachable } from "../messages/sendCode.js";
import { changeMember, inviteMember, listDevices, listMembers, sendNewCode, signOutDevice } from "./store.js";

const tags = ["Team"];
const params = z.object({ id });

async function routes(app) {
  const { db, senders } = app;

  app.get(
    "/office/team",
    { schema: { summary: "The company's people and their devices", tags } },
    async ({ account }) => ({
      members: await listMembers(db, account.companyId),
      devices: await listDevices(db, account.companyId),
      masterDataVersion: account.masterDataVersion,
    }),
  );

  app.post(
    "/office/team",
    { schema: { summary: "Invites someone by mail or SMS", tags, body: invitationSchema } },
    async ({ account, body }) => {
      checkReachable(senders, body.login);
      await countAttempt(db, "invitation", account.companyId);
      return db.transaction((tx) => inviteMember(tx, account.companyId, body));
    },
  );

  app.patch(
    "/office/team/:id",
    { schema: { summary: "Changes someone's name or role, or deactivates them", tags, params, body: memberSchema } },
    (request) => db.transaction((tx) => changeMember(tx, request.account.companyId, request.params.id, request.body)),
  );

  app.post(
    "/office/team/:id/code",
    { schema: { summary: "Sends someone a new code", tags, params } },
    async (request) => {
      await countAttempt(db, "invitation", request.account.companyId);
      return db.transaction((tx) => sendNewCode(tx, request.account.companyId, request.params.id));
    },
  );

  app.post(
    "/office/devices/:id/sign-out",
    { schema: { summary: "Signs a device out", tags, params } },
    async (request) => {
      await db.transaction((tx) => signOutDevice(tx, request.account.companyId, request.params.id));
      return {};
    },
  );
}

export default { routes };
