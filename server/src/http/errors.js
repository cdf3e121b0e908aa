import { check, Problem } from "@voltdocket/domain/problem";
import { isDatabaseUnavailable } from "../db/database.js";

/** Routes state their inputs as zod schemas, and a fault is answered like any other problem. */
export const validatorCompiler =
  ({ schema }) =>
  (input) => {
    const { data, problems } = check(schema, input);
    return problems ? { error: problems[0] } : { value: data };
  };

function toProblem(error) {
  if (error instanceof Problem) return error;
  if (error.statusCode === 413) return new Problem("requestTooLarge");
  if (error.statusCode < 500) return new Problem("unreadableRequest");
  return new Problem(isDatabaseUnavailable(error) ? "serverNotReady" : "unexpected");
}

export function answerError(error, request, reply) {
  const problem = toProblem(error);
  if (problem.status >= 500) request.log.error(error);
  return reply.code(problem.status).type("application/json").send(problem.toJSON());
}

export const answerUnknownRoute = (request, reply) => answerError(new Problem("unknownRoute"), request, reply);
