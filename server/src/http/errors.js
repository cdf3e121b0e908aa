import { check, Problem } from "@voltdocket/domain/problem";

/** Routes state their inputs as zod schemas, and a fault is answered like any other problem. */
export const validatorCompiler =
  ({ schema }) =>
  (input) => {
    const { data, problems } = check(schema, input);
    return problems ? { error: problems[0] } : { value: data };
  };

export function answerError(error, request, reply) {
  const problem = error instanceof Problem ? error : new Problem("unexpected");
  if (problem.status >= 500) request.log.error(error);
  return reply.code(problem.status).send(problem.toJSON());
}
