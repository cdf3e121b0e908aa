import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { deleteIfThere, fileNamed } from "./files";

const SHEET_OPENS_WITHIN_MS = 1000;

export const sharing = {
  /** Shares a copy, because the other app may read it long after the caller has removed the file. */
  async share(name, mimeType) {
    const copy = new File(Paths.cache, name);
    deleteIfThere(copy);
    fileNamed(name).copy(copy);
    // On iOS the promise never settles if an app is chosen and then left, so only a failure to open is awaited.
    await Promise.race([
      shareAsync(copy.uri, { mimeType }),
      new Promise((resolve) => setTimeout(resolve, SHEET_OPENS_WITHIN_MS)),
    ]);
  },
};
