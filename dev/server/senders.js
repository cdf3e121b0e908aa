const show = (heading, text) => console.log(`\n--- ${heading} ---\n${text}\n---\n`);

/** Mail and SMS go nowhere, and are shown in the terminal. */
export const terminalSenders = {
  mail: { send: async ({ to, subject, text }) => show(`Mail to ${to}: ${subject}`, text) },
  sms: { send: async ({ to, text }) => show(`SMS to ${to}`, text) },
};
