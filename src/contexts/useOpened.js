import { useEffect, useState } from "react";

/**
 * What `open` resolves to, or null until then. It is closed when `open` changes, and the next one waits for that,
 * so a database never has two connections. A failure goes to the crash screen.
 */
export function useOpened(open, turns) {
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (!open) return undefined;
    const opening = turns.last.then(open);
    opening.then(
      (opened) => setOutcome({ open, opened }),
      (error) => setOutcome({ open, error }),
    );
    return () => turns.after(opening.then((opened) => opened.close?.()));
  }, [open, turns]);

  if (outcome?.open !== open) return null;
  if (outcome.error) throw outcome.error;
  return outcome.opened;
}

/** Kept outside React, so that the order also holds when the app starts over after a crash. */
export function createTurns() {
  const turns = { last: Promise.resolve(), after: (closing) => void (turns.last = closing.catch(() => {})) };
  return turns;
}
