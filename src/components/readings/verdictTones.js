export const VERDICT_TONES = { passed: "good", failed: "bad", notAssessed: "waiting" };
