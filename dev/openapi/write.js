import { writeFile } from "node:fs/promises";
import { describeApi, OPENAPI_FILE } from "./describeApi.js";

await writeFile(OPENAPI_FILE, JSON.stringify(await describeApi()));
