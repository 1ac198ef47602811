import { z } from "zod";

/** A name that a person typed: one trimmed line. */
export const nameSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .min(1, "must not be empty")
    .max(maxLength, `must be at most ${maxLength} characters`)
    .regex(/^\P{Cc}*$/u, "must be one line of text");

/** Names each wrong field and its fault, as in `password: must be at least 8 characters`. */
export const describeIssues = (issues: readonly z.core.$ZodIssue[]): string =>
  issues
    .map(({ path, message }) => [path.join("."), message].filter(Boolean).join(": "))
    .join("; ");
