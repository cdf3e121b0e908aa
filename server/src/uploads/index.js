import { routes } from "./routes.js";
import { deleteAbandonedUploads } from "./store.js";

export default { routes, tidy: deleteAbandonedUploads };
