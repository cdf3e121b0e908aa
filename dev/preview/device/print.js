/** A page cannot print itself to a file, so dev/server/print.js does it. */
export function createPrint(serverAddress) {
  return {
    async toPdf(html) {
      const response = await fetch(`${serverAddress}/dev/print`, {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify({ html }),
      });
      if (!response.ok) throw new Error(`The dev server could not print: ${await response.text()}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
