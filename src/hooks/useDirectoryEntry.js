import { NEW } from "@/utils/routes";
import { useOfficeQuery } from "./useOffice";

/** What a form of the office starts from: the entry under `path`, or the `blank` for a new one. */
export function useDirectoryEntry(path, id, blank) {
  const stored = useOfficeQuery(`${path}/${id}`, undefined, { enabled: id !== NEW });
  return id === NEW ? { data: blank } : stored;
}
