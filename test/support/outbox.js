import { EventEmitter, once } from "node:events";

export const codeIn = (text) => text.match(/code: (\d{4} \d{4})/i)[1];

/** Senders that keep their messages. `take(to)` waits for the oldest message to someone, and removes it. */
export function createOutbox() {
  const arrivals = new EventEmitter();
  const messages = [];

  const senderFor = (channel) => ({
    async send(message) {
      messages.push({ channel, ...message });
      arrivals.emit("message");
    },
  });

  async function take(to) {
    const signal = AbortSignal.timeout(20_000);
    const position = () => messages.findIndex((message) => message.to === to);
    while (position() < 0) await once(arrivals, "message", { signal });
    const [message] = messages.splice(position(), 1);
    return { ...message, code: codeIn(message.text) };
  }

  return { messages, take, senders: { mail: senderFor("mail"), sms: senderFor("sms") } };
}
