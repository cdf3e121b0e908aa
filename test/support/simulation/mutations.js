const isSyncRequest = (request) => request.path === "/sync";

/** Runs `sql` with the company's id after every sync request. */
const runAfterEachSync =
  (sql) =>
  async (request, deliver, { cluster, company }) => {
    const response = await deliver(request);
    if (isSyncRequest(request)) await cluster.db.run(sql, [company.id]);
    return response;
  };

async function rebaseOps(request, deliver, { cluster }) {
  if (!isSyncRequest(request)) return deliver(request);
  const recordIds = request.body.ops.map((op) => op.recordId);
  const current = await cluster.db.all("SELECT id, rev FROM record_changes WHERE id = ANY ($1)", [recordIds]);
  const ops = request.body.ops.map((op) => ({ ...op, rev: current.find(({ id }) => id === op.recordId)?.rev ?? 0 }));
  return deliver({ ...request, body: { ...request.body, ops } });
}

function assumeSuccessOnError(response, request) {
  if (!isSyncRequest(request)) return response;
  const { ops, epoch, cursor } = request.body;
  const results = ops.map(({ id, rev }) => ({ id, status: "ok", rev: rev + 1, updatedAt: new Date().toISOString() }));
  return response.catch(() => ({
    results,
    epoch,
    cursor,
    changes: [],
    leftJobIds: [],
    more: false,
    masterDataVersion: 0,
  }));
}

/**
 * Each mutation disables one sync `rule` without editing the product's code: with `phoneSql` in every phone's
 * database, or with `wrapRequest` or `wrapResponse`. The simulation must then report the `expected` violation.
 */
export const MUTATIONS = [
  {
    rule: "an attempted op is frozen",
    expected: /^(False conflict|Lost write)/,
    phoneSql: `CREATE TRIGGER mutation BEFORE UPDATE OF was_attempted ON ops WHEN new.was_attempted AND new.problem IS NULL
      BEGIN SELECT RAISE(IGNORE); END`,
  },
  {
    rule: "a successor takes its rev from the result",
    expected: /^False conflict/,
    phoneSql: `CREATE TRIGGER mutation AFTER UPDATE OF rev ON ops WHEN old.rev IS NULL
      BEGIN UPDATE ops SET rev = max(new.rev - 1, 0) WHERE id = new.id; END`,
  },
  {
    rule: "a conflict keeps the user's version",
    expected: /^Lost write/,
    phoneSql: `CREATE TRIGGER mutation BEFORE INSERT ON notices WHEN new.kind = 'conflict'
      BEGIN SELECT RAISE(IGNORE); END`,
  },
  { rule: "an op keeps its base rev", expected: /^Lost write/, wrapRequest: rebaseOps },
  { rule: "only a result dequeues an op", expected: /^Lost write/, wrapResponse: assumeSuccessOnError },
  {
    rule: "the server stores each op's result",
    expected: /^Replay differs/,
    wrapRequest: runAfterEachSync(
      "DELETE FROM op_results WHERE user_id IN (SELECT id FROM users WHERE company_id = $1)",
    ),
  },
  {
    rule: "a delete leaves a tombstone",
    expected: /^Only on the phone/,
    wrapRequest: runAfterEachSync("DELETE FROM record_changes WHERE company_id = $1 AND deleted"),
  },
  {
    rule: "the office keeps late entries",
    expected: /^Late entry missing/,
    wrapRequest: runAfterEachSync("DELETE FROM late_entries WHERE company_id = $1"),
  },
];

export const isDetected = (mutation, { violations }) => violations.some((message) => mutation.expected.test(message));
