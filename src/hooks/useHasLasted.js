import { useEffect, useState } from "react";

/** True once `subject` has stayed the same, and the caller mounted, for that long. */
export function useHasLasted(millis, subject = true) {
  const [lasting, setLasting] = useState();
  useEffect(() => {
    const timer = setTimeout(() => setLasting(subject), millis);
    return () => clearTimeout(timer);
  }, [millis, subject]);
  return lasting === subject;
}
