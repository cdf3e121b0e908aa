import { useAccount } from "@/contexts/AccountContext";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeAction, useOfficeQuery } from "@/hooks/useOffice";

const TEAM = "/office/team";

const withDevices = ({ members, devices, masterDataVersion }) =>
  members.map((member) => ({
    ...member,
    devices: devices
      .filter(({ userId }) => userId === member.id)
      .map((device) => ({ ...device, newestVersion: masterDataVersion })),
  }));

export const useTeam = () => useOfficeQuery(TEAM, undefined, { select: withDevices });

export const useMember = (userId) =>
  useOfficeQuery(TEAM, undefined, { select: (team) => withDevices(team).find(({ id }) => id === userId) ?? null });

export function useTeamActions() {
  const { t } = useWording();
  const { account } = useAccount();
  const act = useOfficeAction();

  const change = (member, changes) => async (api) => {
    const { id, displayName, role } = await api.patch(`${TEAM}/${member.id}`, changes);
    await account.updateSession({ user: { id, displayName, role } });
  };

  return {
    invite: (invitation) => act((api) => api.post(TEAM, invitation), { message: t("team.invite.done", invitation) }),

    save: (member, changes) =>
      act(change(member, changes), {
        message: t("team.member.saved", { name: changes.displayName }),
        undo: change(member, { displayName: member.displayName, role: member.role }),
      }),

    setActive: (member, active) =>
      act(change(member, { active }), {
        message: t(active ? "team.member.activated" : "team.member.deactivated", { name: member.displayName }),
        undo: change(member, { active: !active }),
        staysHere: true,
      }),

    sendCode: ({ id, login }) =>
      act((api) => api.post(`${TEAM}/${id}/code`), { message: t("team.member.codeSent", { login }), staysHere: true }),

    signOutDevice: ({ id, name }) =>
      act((api) => api.post(`/office/devices/${id}/sign-out`), {
        message: t("team.devices.signedOutNow", { name }),
        staysHere: true,
      }),
  };
}
