import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

/** Only names are stored anywhere: iOS moves the app's folder with each update. */
export const fileNamed = (name) => new File(Paths.document, name);

export function deleteIfThere(fileOrFolder) {
  if (fileOrFolder.exists) fileOrFolder.delete();
}

const forReading = (file, name) => ({
  name,
  size: file.size,
  async read(offset, length) {
    const handle = file.open();
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
});

export const files = {
  /** The name appears only once all bytes are there, so half a file is never sent. */
  async write(name, bytes) {
    const unfinished = fileNamed(`${name}.part`);
    unfinished.write(bytes);
    deleteIfThere(fileNamed(name));
    unfinished.move(fileNamed(name));
  },

  async open(name) {
    const file = fileNamed(name);
    return file.exists ? forReading(file, name) : null;
  },

  remove: async (name) => deleteIfThere(fileNamed(name)),

  /** Any type may be chosen, since DATANORM files have none. Only the copy in the cache can be read in parts. */
  async pick() {
    const { assets } = await getDocumentAsync({ type: "*/*", multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name }) => forReading(new File(uri), name));
  },
};
