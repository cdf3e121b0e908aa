/** Sharing a file downloads it. */
export function createSharing(files) {
  return {
    async share(name, mimeType) {
      const file = await files.open(name);
      const href = URL.createObjectURL(new Blob([await file.read(0, file.size)], { type: mimeType }));
      Object.assign(document.createElement("a"), { href, download: name }).click();
      URL.revokeObjectURL(href);
    },
  };
}
