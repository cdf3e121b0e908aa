export const TRIAL_DAYS = 30;

/** The state that holds at `now`: a trial past its end is unlicensed. */
export function licenceStateAt({ state, trialEndsAt }, now) {
  return state === "trial" && new Date(trialEndsAt) <= now ? "unlicensed" : state;
}
