import { INVITATION_DAYS, RESET_MINUTES } from "../accounts/codes.js";

const en = {
  greeting: ({ displayName }) => `Hello ${displayName},`,
  address: ({ publicUrl }) => `Server address: ${publicUrl}`,
  code: ({ code }) => `Your code: ${code}`,
  invitation: ({ companyName }) => ({
    subject: `${companyName} invites you to Voltdocket`,
    opening: `${companyName} invites you to Voltdocket. Open the app and tap "I have a code".`,
    closing: `The code works once, within ${INVITATION_DAYS} days.`,
  }),
  reset: () => ({
    subject: "Your code for a new Voltdocket password",
    opening: "Enter this code in the Voltdocket app to choose a new password.",
    closing: `The code works once, within ${RESET_MINUTES} minutes. If you did not ask for it, do nothing.`,
  }),
};

const de = {
  greeting: ({ displayName }) => `Guten Tag ${displayName}!`,
  address: ({ publicUrl }) => `Server-Adresse: ${publicUrl}`,
  code: ({ code }) => `Ihr Code: ${code}`,
  invitation: ({ companyName }) => ({
    subject: `${companyName} lädt Sie zu Voltdocket ein`,
    opening: `${companyName} lädt Sie zu Voltdocket ein. Öffnen Sie die App und tippen Sie auf "Ich habe einen Code".`,
    closing: `Der Code gilt einmal, innerhalb von ${INVITATION_DAYS} Tagen.`,
  }),
  reset: () => ({
    subject: "Ihr Code für ein neues Voltdocket-Passwort",
    opening: "Geben Sie diesen Code in der Voltdocket-App ein, um ein neues Passwort zu wählen.",
    closing: `Der Code gilt einmal, innerhalb von ${RESET_MINUTES} Minuten. Wenn Sie ihn nicht angefordert haben, müssen Sie nichts tun.`,
  }),
};

/** Plain text only, so that no name can become markup. `shortText` is for an SMS. */
export function wordCodeMessage({ language, purpose, code, ...facts }) {
  const wording = { en, de }[language];
  const { subject, opening, closing } = wording[purpose](facts);
  const codeLine = wording.code({ code: code.replace(/\d{4}(?=\d)/g, "$& ") });
  const details = purpose === "invitation" && facts.publicUrl ? `${codeLine}\n${wording.address(facts)}` : codeLine;
  return {
    subject,
    text: [wording.greeting(facts), opening, details, closing].join("\n\n"),
    shortText: `${opening}\n${details}`,
  };
}
