const toFile = (file) => ({
  name: file.name,
  size: file.size,
  read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
});

function nullIfMissing(error) {
  if (error.name === "NotFoundError") return null;
  throw error;
}

function pick() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", multiple: true, hidden: true });
    input.onchange = input.oncancel = () => {
      resolve([...input.files].map(toFile));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

/** Files in the browser's private file system, which outlast a reload. */
export async function openFiles(deviceId) {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(`${deviceId}-files`, { create: true });

  return {
    // Readers take the same lock, so they never meet a file that is half written.
    write: (name, bytes) =>
      navigator.locks.request(`file:${deviceId}:${name}`, async () => {
        const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
        await stream.write(bytes);
        await stream.close();
      }),
    open: (name) =>
      navigator.locks.request(`file:${deviceId}:${name}`, async () => {
        const handle = await folder.getFileHandle(name).catch(nullIfMissing);
        return handle && toFile(await handle.getFile());
      }),
    remove: async (name) => void (await folder.removeEntry(name).catch(nullIfMissing)),
    pick,
  };
}
