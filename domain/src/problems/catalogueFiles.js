import files from "./catalogueFiles/files.js";
import rows from "./catalogueFiles/rows.js";
import warnings from "./catalogueFiles/warnings.js";

export default { ...files, ...rows, ...warnings };
