import { PROBLEMS, type Problem, type ProblemCode } from "@svr/domain/problems";

/** A refusal that the caller is meant to read. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, more: Pick<Problem, "detail" | "cause"> = {}) {
    const [status, title] = PROBLEMS[code];
    super(more.detail ?? title);
    this.problem = { title, status, code, ...more };
  }
}
