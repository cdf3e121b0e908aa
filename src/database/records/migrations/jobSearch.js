import { createTrigramIndex } from "../../trigramIndex.js";

const getSearchText = (row) =>
  `concat_ws(' ', ${row}.number, ${row}.title, ${row}.customer_name, ${row}.site_label, ${row}.site_address)`;

export const JOB_SEARCH = `
${createTrigramIndex("job_search")};

CREATE TRIGGER job_search_insert AFTER INSERT ON jobs BEGIN
  INSERT INTO job_search (rowid, text) VALUES (new.rowid, ${getSearchText("new")});
END;
CREATE TRIGGER job_search_update AFTER UPDATE ON jobs WHEN ${getSearchText("new")} <> ${getSearchText("old")} BEGIN
  UPDATE job_search SET text = ${getSearchText("new")} WHERE rowid = new.rowid;
END;
CREATE TRIGGER job_search_delete AFTER DELETE ON jobs BEGIN
  DELETE FROM job_search WHERE rowid = old.rowid;
END;
`;
