import i18next from "i18next";
import { ApiError } from "api/errors";
import problems from "i18n/en/problems.json";

export interface Explanation {
  title: string;
  detail?: string;
}

const isIn = <Table extends object>(table: Table, key: unknown): key is keyof Table =>
  typeof key === "string" && Object.hasOwn(table, key);

/** An error in the user's language: what went wrong and, where we know, what to do about it. */
export function explain(error: unknown): Explanation {
  const { code, cause } = error instanceof ApiError ? error : new ApiError("server_error");
  const title = i18next.t(`problems.titles.${isIn(problems.titles, code) ? code : "server_error"}`);
  if (code === "access_revoked" && isIn(problems.causes, cause)) {
    return { title, detail: i18next.t(`problems.causes.${cause}`) };
  }
  return isIn(problems.advice, code)
    ? { title, detail: i18next.t(`problems.advice.${code}`) }
    : { title };
}

/** Why a unit refused: translated if it is one of the guards' codes, else in its own words. */
export const reasonInWords = (reason: string | null | undefined): string | undefined =>
  isIn(problems.titles, reason) ? i18next.t(`problems.titles.${reason}`) : (reason ?? undefined);
