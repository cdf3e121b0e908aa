import { startPreview } from "./preview.js";

export default async function globalSetup() {
  const preview = await startPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
